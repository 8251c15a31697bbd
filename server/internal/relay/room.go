package relay

import (
	"iter"
	"slices"
	"sync"

	"wingcue/server/api"
	"wingcue/server/internal/relay/frame"
	"wingcue/server/internal/relay/socket"
)

// room holds this node's sockets for one code. Two sessions can have one code,
// so each client carries its own session id.
type room struct {
	relay *Relay
	code  string
	// subscribed is closed when Redis first confirms the room's subscription.
	subscribed     chan struct{}
	referenceCount int // guarded by Relay.mutex

	// mutex guards clients and their admission fields. Methods named "Locked"
	// require it.
	mutex   sync.Mutex
	clients []*client // pending, admitted and closing
}

func (rm *room) removeClient(c *client) {
	rm.mutex.Lock()
	defer rm.mutex.Unlock()
	rm.clients = slices.DeleteFunc(rm.clients, func(other *client) bool { return other == c })
}

// getSessionID returns the session of c, or "" while c is pending.
func (rm *room) getSessionID(c *client) string {
	rm.mutex.Lock()
	defer rm.mutex.Unlock()
	return c.sessionID
}

// listOpenLocked skips closing sockets, which hold no slot and get no frame.
func (rm *room) listOpenLocked() iter.Seq[*client] {
	return func(yield func(*client) bool) {
		for _, c := range rm.clients {
			if c.socket.IsOpen() && !yield(c) {
				return
			}
		}
	}
}

// findDeviceLocked returns the one admitted socket of a device, or nil.
func (rm *room) findDeviceLocked(sessionID, deviceID string) *client {
	for c := range rm.listOpenLocked() {
		if c.sessionID == sessionID && c.deviceID == deviceID {
			return c
		}
	}
	return nil
}

// dispatch applies e on this node first, and then on the others.
func (rm *room) dispatch(e event) {
	rm.mutex.Lock()
	defer rm.mutex.Unlock()
	rm.dispatchLocked(e)
}

func (rm *room) dispatchLocked(e event) {
	rm.applyLocked(e)
	rm.publish(e)
}

func (rm *room) applyLocked(e event) {
	switch {
	case e.Delivery != nil:
		rm.deliverLocked(e.SessionID, e.Delivery)
	case e.JoinResponse != nil:
		rm.applyJoinResponseLocked(e.SessionID, e.JoinResponse)
	case e.Admission != nil:
		rm.applyRemoteAdmissionLocked(e.SessionID, e.Admission)
	case e.Disconnection != nil:
		if c := rm.findDeviceLocked(e.SessionID, e.Disconnection.DeviceID); c != nil {
			rm.closeWithLeaveLocked(c, socket.Disconnected)
		}
	}
}

func (rm *room) deliverLocked(sessionID string, d *delivery) {
	for c := range rm.listOpenLocked() {
		isRecipient := c.sessionID != "" && c.deviceID != d.SenderID &&
			(sessionID == "" || sessionID == c.sessionID) &&
			(d.RecipientID == "" || d.RecipientID == c.deviceID) &&
			(d.RecipientRole == "" || d.RecipientRole == c.role)
		if isRecipient {
			c.sendDeliveryLocked(d)
		}
	}
}

// closeWithLeave closes c and tells its peers that the device's slot is free.
func (rm *room) closeWithLeave(c *client, reason socket.CloseReason) {
	rm.mutex.Lock()
	defer rm.mutex.Unlock()
	rm.closeWithLeaveLocked(c, reason)
}

func (rm *room) closeWithLeaveLocked(c *client, reason socket.CloseReason) {
	c.socket.Close(reason)
	leave := api.LeaveMessage{Type: api.LeaveMessageTypeLeave, SenderID: &c.deviceID, Role: &c.role}
	rm.dispatchLocked(event{SessionID: c.sessionID, Delivery: &delivery{
		SenderID: c.deviceID, IsDroppable: c.role == api.RoleDisplay, Frame: frame.Encode(leave),
	}})
}
