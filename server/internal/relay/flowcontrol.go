package relay

// Flow control keeps one socket's traffic from getting another socket closed,
// by its rate limit or by its queue limit.

import (
	"slices"

	"wingcue/server/api"
	"wingcue/server/internal/relay/socket"
)

// maxReplyCredit covers a full burst of requests from every peer.
const maxReplyCredit = maxAdmittedPerSession * socket.FrameBurst

// sendDeliveryLocked queues d for c, unless flow control drops it.
func (c *client) sendDeliveryLocked(d *delivery) {
	if d.IsDroppable && c.socket.IsCongested() {
		c.relay.metrics.countDrop(dropCongested)
		return
	}
	if d.IsDisplaySnapshot && !c.recordSnapshotSenderLocked(d.SenderID) {
		c.relay.metrics.countDrop(dropRepeatedSnapshot)
		return
	}
	if d.IsRequest {
		c.grantReplyCredit()
	}
	c.socket.Send(d.Frame)
}

// recordSnapshotSenderLocked allows each display one snapshot for each request
// of c. A signature stays valid, so a display could otherwise fill c's link by
// replaying the largest payload that it has seen.
func (c *client) recordSnapshotSenderLocked(deviceID string) bool {
	if len(c.snapshotSenderIDs) >= maxAdmittedPerSession || slices.Contains(c.snapshotSenderIDs, deviceID) {
		return false
	}
	c.snapshotSenderIDs = append(c.snapshotSenderIDs, deviceID)
	return true
}

func (c *client) clearSnapshotSenders() {
	c.room.mutex.Lock()
	defer c.room.mutex.Unlock()
	c.snapshotSenderIDs = nil
}

// grantReplyCredit exempts one reply from the rate limit.
func (c *client) grantReplyCredit() {
	if c.replyCredit.Load() < maxReplyCredit {
		c.replyCredit.Add(1)
	}
}

func (c *client) useReplyCredit(message any) bool {
	switch message.(type) {
	case api.SnapshotMessage, api.PongMessage, api.JoinAcceptedMessage, api.JoinDeniedMessage:
		// Only this method subtracts, and never concurrently.
		if c.replyCredit.Load() > 0 {
			c.replyCredit.Add(-1)
			return true
		}
	}
	return false
}
