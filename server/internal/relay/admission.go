package relay

import (
	"time"

	"wingcue/server/api"
	"wingcue/server/internal/auth"
	"wingcue/server/internal/relay/frame"
	"wingcue/server/internal/relay/socket"
)

const (
	maxAdmittedPerSession = 32
	maxPendingPerCode     = 16
	maxPendingPerDevice   = 2
)

// addClient takes a verified join and forwards it to the controllers. With a
// sessionID the join is resumed and admitted at once; without, it is pending.
func (rm *room) addClient(c *client, sessionID string, joinFrame []byte) {
	rm.mutex.Lock()
	defer rm.mutex.Unlock()

	join := delivery{RecipientRole: api.RoleController, IsRequest: true, IsDroppable: true, Frame: joinFrame}
	if sessionID != "" {
		join.SenderID = c.deviceID
		rm.admitLocked(c, sessionID)
	} else if rm.hasPendingSlotLocked(c.deviceID) {
		c.socket.SetTimeout(rm.relay.timeouts.joinResponse, socket.ResponseTimeout)
	} else {
		c.socket.Close(socket.PendingLimit)
	}
	if !c.socket.IsOpen() {
		return
	}

	c.responseDeadline = time.Now().Add(rm.relay.timeouts.joinResponse)
	rm.clients = append(rm.clients, c)
	rm.dispatchLocked(event{SessionID: sessionID, Delivery: &join})
}

func (rm *room) hasPendingSlotLocked(deviceID string) bool {
	codeCount, deviceCount := 0, 0
	for c := range rm.listOpenLocked() {
		if c.sessionID == "" {
			codeCount++
			if c.deviceID == deviceID {
				deviceCount++
			}
		}
	}
	return codeCount < maxPendingPerCode && deviceCount < maxPendingPerDevice
}

func (rm *room) hasSessionSlotLocked(sessionID, deviceID string) bool {
	otherCount := 0
	for c := range rm.listOpenLocked() {
		if c.sessionID == sessionID && c.deviceID != deviceID {
			otherCount++
		}
	}
	return otherCount < maxAdmittedPerSession
}

// applyJoinResponseLocked acts on the first response to a join, and ignores
// later ones.
func (rm *room) applyJoinResponseLocked(sessionID string, response *joinResponse) {
	for c := range rm.listOpenLocked() {
		if c.socketID != response.SocketID || !c.acceptsResponseLocked(sessionID, response.Denial) {
			continue
		}
		c.responseDeadline = time.Time{}
		if response.Denial != "" {
			c.socket.Send(frame.Encode(api.JoinDeniedMessage{
				Type:     api.JoinDeniedMessageTypeJoinDenied,
				SocketID: c.socketID,
				Reason:   response.Denial,
			}))
			c.socket.Close(socket.Denied)
		} else if c.sessionID == "" {
			rm.admitLocked(c, sessionID)
		}
	}
}

// acceptsResponseLocked lets any controller with the code answer a pending
// join. A resumed join answers only to its own session, and its token has
// already settled every denial but the device limit.
func (c *client) acceptsResponseLocked(sessionID string, denial api.DenialReason) bool {
	if time.Now().After(c.responseDeadline) {
		return false
	}
	return c.sessionID == "" || c.sessionID == sessionID && (denial == "" || denial == api.DenialReasonLimit)
}

// admitLocked makes c a member of the session, or closes it.
func (rm *room) admitLocked(c *client, sessionID string) {
	if !rm.hasSessionSlotLocked(sessionID, c.deviceID) {
		c.socket.Close(socket.SessionLimit)
		return
	}
	options := &rm.relay.options
	token, err := options.Signer.IssueSessionToken(auth.Membership{
		Code: rm.code, SessionID: sessionID, DeviceID: c.deviceID, Role: c.role,
	})
	if err != nil {
		options.Logger.Error("issue session token", "error", err)
		c.socket.Close(socket.InternalError)
		return
	}

	if previous := rm.findDeviceLocked(sessionID, c.deviceID); previous != nil {
		previous.closeAsReplaced(c.instanceID)
	}
	c.sessionID = sessionID
	c.admittedAt = time.Now().UnixMicro()
	c.socket.SetTimeout(rm.relay.timeouts.silence, socket.Silent)
	c.socket.Send(frame.Encode(api.JoinedMessage{
		Type: api.JoinedMessageTypeJoined, SessionToken: token, PublicURL: options.PublicURL,
	}))
	rm.announceLocked(c)
}

// closeAsReplaced stops c's client only if another instance took its place. The
// same instance must reconnect, since the newer socket may be the late join of
// an attempt that it abandoned.
func (c *client) closeAsReplaced(newInstanceID string) {
	if newInstanceID == c.instanceID {
		c.socket.Close(socket.Superseded)
	} else {
		c.socket.Close(socket.DuplicateDevice)
	}
}
