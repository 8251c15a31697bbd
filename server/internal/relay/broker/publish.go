package broker

import (
	"context"
	"slices"
	"time"

	"github.com/redis/go-redis/v9"
)

const (
	maxQueuedBytes = 32 << 20
	// maxRoomQueuedBytes keeps one room's flood from displacing the other rooms.
	maxRoomQueuedBytes = 4 << 20
	maxBatchSize       = 256
	// maxAge keeps stale messages from arriving after an outage. The devices'
	// presence messages repair the gap.
	maxAge = 2 * time.Second

	dropQueueFull = "publish_queue_full"
	dropExpired   = "publish_expired"
)

type message struct {
	channel   string
	data      []byte
	expiresAt time.Time
}

// Publish queues data for the other nodes that subscribe to room.
func (b *Broker) Publish(room string, data []byte) {
	m := message{channelPrefix + room, slices.Concat([]byte(b.nodeID+" "), data), time.Now().Add(maxAge)}

	b.mutex.Lock()
	defer b.mutex.Unlock()
	if b.queuedBytes+len(m.data) > maxQueuedBytes || b.queuedBytesByChannel[m.channel]+len(m.data) > maxRoomQueuedBytes {
		b.options.OnDrop(dropQueueFull)
		return
	}
	b.queue = append(b.queue, m)
	b.queuedBytes += len(m.data)
	b.queuedBytesByChannel[m.channel] += len(m.data)
	sendSignal(b.hasMessages)
}

// publishQueue retries a failed batch until its messages expire. A retry can
// publish a message twice, which the protocol tolerates.
func (b *Broker) publishQueue(ctx context.Context) {
	hasFailed := false
	for batch := b.peekBatch(); len(batch) > 0; batch = b.peekBatch() {
		err := b.publishBatch(ctx, batch)
		if err == nil {
			b.removeMessages(len(batch))
			continue
		}
		if !waitFor(ctx, retryInterval) {
			return
		}
		if !hasFailed {
			b.options.Logger.Warn("publish to Redis failed", "error", err)
			hasFailed = true
		}
	}
}

// peekBatch drops the expired messages and returns the oldest of the rest. They
// stay valid without the lock, because only this goroutine removes messages.
func (b *Broker) peekBatch() []message {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	now := time.Now()
	for len(b.queue) > 0 && now.After(b.queue[0].expiresAt) {
		b.removeFirstLocked()
		b.options.OnDrop(dropExpired)
	}
	return b.queue[:min(len(b.queue), maxBatchSize)]
}

func (b *Broker) publishBatch(ctx context.Context, batch []message) error {
	ctx, cancel := context.WithDeadline(ctx, batch[0].expiresAt)
	defer cancel()
	_, err := b.options.Client.Pipelined(ctx, func(pipeline redis.Pipeliner) error {
		for _, m := range batch {
			pipeline.Publish(ctx, m.channel, m.data)
		}
		return nil
	})
	return err
}

func (b *Broker) removeMessages(count int) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	for range count {
		b.removeFirstLocked()
	}
}

func (b *Broker) removeFirstLocked() {
	m := b.queue[0]
	b.queuedBytes -= len(m.data)
	if b.queuedBytesByChannel[m.channel] -= len(m.data); b.queuedBytesByChannel[m.channel] == 0 {
		delete(b.queuedBytesByChannel, m.channel)
	}
	b.queue[0] = message{}
	b.queue = b.queue[1:]
}
