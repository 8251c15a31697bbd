// Package broker carries a room's messages between nodes over Redis pub/sub.
// Delivery is best effort. Subscribe, Unsubscribe and Publish never wait for
// Redis, so an outage does not slow a node's own sockets.
package broker

import (
	"context"
	"crypto/rand"
	"log/slog"
	"sync"
	"time"

	"github.com/redis/go-redis/v9"
)

const (
	channelPrefix = "wingcue:room:"
	retryInterval = 100 * time.Millisecond
)

// Options configures a Broker. The callbacks must not block.
type Options struct {
	Client *redis.Client
	Logger *slog.Logger
	// OnMessage receives what other nodes publish to a subscribed room, in order.
	OnMessage func(room string, data []byte)
	// OnSubscribed runs when a subscription starts, and after each reconnection.
	OnSubscribed func(room string)
	// OnDrop runs for each message that could not be published.
	OnDrop func(reason string)
}

// Broker is safe for concurrent use.
type Broker struct {
	options Options
	// nodeID prefixes each message, because Redis echoes it to its publisher.
	nodeID     string
	pubSub     *redis.PubSub
	cancel     context.CancelFunc
	goroutines sync.WaitGroup

	// Each of these holds one signal that its goroutine has work.
	hasChanges  chan struct{}
	hasMessages chan struct{}

	// mutex guards the fields below, and is never held during network I/O.
	mutex                sync.Mutex
	changes              map[string]bool // by channel: true to subscribe, false to unsubscribe
	queue                []message
	queuedBytes          int
	queuedBytesByChannel map[string]int
}

// New starts a Broker, whether or not Redis is reachable.
func New(options Options) *Broker {
	ctx, cancel := context.WithCancel(context.Background())
	b := &Broker{
		options:              options,
		nodeID:               rand.Text(),
		pubSub:               options.Client.Subscribe(ctx),
		cancel:               cancel,
		hasChanges:           make(chan struct{}, 1),
		hasMessages:          make(chan struct{}, 1),
		changes:              map[string]bool{},
		queuedBytesByChannel: map[string]int{},
	}
	b.goroutines.Go(func() { b.receiveMessages(ctx) })
	b.goroutines.Go(func() { b.sendPings(ctx) })
	b.goroutines.Go(func() { runOnSignal(ctx, b.hasChanges, b.applyChanges) })
	b.goroutines.Go(func() { runOnSignal(ctx, b.hasMessages, b.publishQueue) })
	return b
}

// Close discards the queued messages and waits for the goroutines to end.
func (b *Broker) Close() {
	b.cancel()
	_ = b.pubSub.Close() // fails only if it is already closed or broken
	b.goroutines.Wait()
}

func runOnSignal(ctx context.Context, signals <-chan struct{}, run func(context.Context)) {
	for {
		select {
		case <-signals:
			run(ctx)
		case <-ctx.Done():
			return
		}
	}
}

func sendSignal(signals chan<- struct{}) {
	select {
	case signals <- struct{}{}:
	default:
	}
}

// waitFor returns false if ctx is done before duration has passed.
func waitFor(ctx context.Context, duration time.Duration) bool {
	select {
	case <-time.After(duration):
		return true
	case <-ctx.Done():
		return false
	}
}
