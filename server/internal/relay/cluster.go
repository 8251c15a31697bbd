package relay

import (
	"cmp"
	"time"
)

// waitForSubscription keeps a join from being answered on another node before
// this one can hear the answer. It times out, so that joins work without Redis.
func (rm *room) waitForSubscription() {
	if rm.relay.broker == nil {
		return
	}
	select {
	case <-rm.subscribed:
	case <-time.After(rm.relay.timeouts.subscription):
	}
}

// publish queues e for the other nodes.
func (rm *room) publish(e event) {
	if rm.relay.broker != nil {
		rm.relay.broker.Publish(rm.code, encodeEvent(e))
	}
}

func (r *Relay) handleRemoteEvent(code string, data []byte) {
	rm := r.findRoom(code)
	if rm == nil {
		return
	}
	e, err := decodeEvent(data)
	if err != nil {
		r.metrics.countDrop(dropInvalidEvent)
		return
	}
	rm.mutex.Lock()
	defer rm.mutex.Unlock()
	rm.applyLocked(e)
}

// handleSubscribed also runs after a Redis outage, during which a device may
// have been admitted on two nodes. The announcements settle that.
func (r *Relay) handleSubscribed(code string) {
	rm := r.findRoom(code)
	if rm == nil {
		return
	}
	rm.mutex.Lock()
	defer rm.mutex.Unlock()
	select {
	case <-rm.subscribed:
	default:
		close(rm.subscribed)
	}
	for c := range rm.listOpenLocked() {
		if c.sessionID != "" {
			rm.announceLocked(c)
		}
	}
}

func (rm *room) announceLocked(c *client) {
	rm.publish(event{SessionID: c.sessionID, Admission: &admission{
		SocketID: c.socketID, DeviceID: c.deviceID, InstanceID: c.instanceID, AdmittedAt: c.admittedAt,
	}})
}

// applyRemoteAdmissionLocked keeps the later of a device's two sockets. Both
// nodes compare the same values, so exactly one socket closes.
func (rm *room) applyRemoteAdmissionLocked(sessionID string, remote *admission) {
	local := rm.findDeviceLocked(sessionID, remote.DeviceID)
	if local == nil {
		return
	}
	if cmp.Or(cmp.Compare(local.admittedAt, remote.AdmittedAt), cmp.Compare(local.socketID, remote.SocketID)) < 0 {
		local.closeAsReplaced(remote.InstanceID)
	} else {
		rm.announceLocked(local)
	}
}
