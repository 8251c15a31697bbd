package broker

import (
	"context"
	"strings"

	"github.com/redis/go-redis/v9"
)

// Subscribe starts receiving the messages of room. OnSubscribed confirms it.
func (b *Broker) Subscribe(room string) {
	b.queueChange(room, true)
}

// Unsubscribe stops receiving the messages of room.
func (b *Broker) Unsubscribe(room string) {
	b.queueChange(room, false)
}

func (b *Broker) queueChange(room string, isSubscribed bool) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	b.changes[channelPrefix+room] = isSubscribed
	sendSignal(b.hasChanges)
}

func (b *Broker) takeChanges() (added, removed []string) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for channel, isSubscribed := range b.changes {
		if isSubscribed {
			added = append(added, channel)
		} else {
			removed = append(removed, channel)
		}
	}
	clear(b.changes)
	return added, removed
}

// applyChanges relies on go-redis, which records each change even if the
// command fails, and subscribes to the recorded channels when it reconnects.
func (b *Broker) applyChanges(ctx context.Context) {
	added, removed := b.takeChanges()
	if len(removed) > 0 {
		_ = b.pubSub.Unsubscribe(ctx, removed...)
	}
	// A Subscribe that finds the connection broken reconnects before it records
	// its channels, so the new connection lacks them until a second call.
	if len(added) > 0 && b.pubSub.Subscribe(ctx, added...) != nil {
		_ = b.pubSub.Subscribe(ctx, added...)
	}
}

func (b *Broker) receiveMessages() {
	for received := range b.pubSub.ChannelWithSubscriptions() {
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
	}
}
