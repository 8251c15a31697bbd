package broker

import (
	"context"
	"strings"
	"time"

	"github.com/redis/go-redis/v9"
)

// The health check of go-redis sends pings but does not wait for the replies,
// so it misses a Redis that vanished without closing the connection.
const (
	pingInterval   = time.Second
	silenceTimeout = 5 * time.Second
)

func (b *Broker) sendPings(ctx context.Context) {
	for waitFor(ctx, pingInterval) {
		_ = b.pubSub.Ping(ctx) // receiveMessages notices a failure
	}
}

// receiveMessages relies on go-redis to reconnect and subscribe again after any
// failed Receive, a timeout included.
func (b *Broker) receiveMessages(ctx context.Context) {
	isConnected := true
	for {
		err := b.receiveMessage(ctx)
		if err != nil && !waitFor(ctx, retryInterval) {
			return
		}
		if err != nil && isConnected {
			b.options.Logger.Warn("Redis subscription lost", "error", err)
		} else if err == nil && !isConnected {
			b.options.Logger.Info("Redis subscription restored")
		}
		isConnected = err == nil
	}
}

func (b *Broker) receiveMessage(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, silenceTimeout)
	defer cancel()
	received, err := b.pubSub.Receive(ctx)
	switch received := received.(type) {
	case *redis.Subscription:
		if received.Kind == "subscribe" {
			b.options.OnSubscribed(strings.TrimPrefix(received.Channel, channelPrefix))
		}
	case *redis.Message:
		if nodeID, data, _ := strings.Cut(received.Payload, " "); nodeID != b.nodeID {
			b.options.OnMessage(strings.TrimPrefix(received.Channel, channelPrefix), []byte(data))
		}
	}
	return err
}
