package broker

import "context"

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
