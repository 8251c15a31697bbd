package relay

import (
	"crypto/rand"
	"errors"
	"io"
	"sync/atomic"
	"time"

	"wingcue/server/api"
	"wingcue/server/internal/relay/frame"
	"wingcue/server/internal/relay/socket"
)

// client is the protocol state of one socket. Its frames are handled one at a
// time.
type client struct {
	relay    *Relay
	socket   *socket.Socket
	socketID string

	// Set by the join, before the room lists the client, and constant afterwards.
	room       *room
	deviceID   string
	instanceID string
	role       api.Role

	// Admission fields, guarded by room.mutex.
	sessionID        string    // empty while pending
	admittedAt       int64     // Unix microseconds
	responseDeadline time.Time // zero once the join is answered

	// snapshotSenderIDs lists the displays whose snapshot was delivered since this
	// client's last snapshot_request. It is guarded by room.mutex.
	snapshotSenderIDs []string

	// replyCredit counts requests that were delivered and not yet answered.
	replyCredit atomic.Int32
}

func newClient(r *Relay, s *socket.Socket) *client {
	s.SetTimeout(r.timeouts.join, socket.JoinTimeout)
	return &client{relay: r, socket: s, socketID: rand.Text()}
}

func (c *client) handleFrame(reader io.Reader) {
	// A socket that has proved nothing gets no large frame buffered or parsed.
	sizeLimit := frame.MaxSmallBytes
	if c.getSessionID() != "" {
		sizeLimit = frame.MaxBytes
	}
	data, err := io.ReadAll(io.LimitReader(reader, int64(sizeLimit)+1))
	if err != nil {
		return // the next read reports the broken connection
	}
	if len(data) > sizeLimit {
		c.socket.Close(socket.FrameTooLarge)
		return
	}

	message, err := frame.Parse(data)
	switch {
	case errors.Is(err, frame.ErrTooLarge):
		c.refuseFrame(socket.FrameTooLarge, err)
	case errors.Is(err, frame.ErrInvalid):
		c.refuseFrame(socket.InvalidFrame, err)
	case c.useReplyCredit(message) || c.socket.CountFrame():
		c.handleMessage(message)
	}
}

// handleMessage takes a nil message for an unknown type.
func (c *client) handleMessage(message any) {
	if join, isJoin := message.(api.JoinMessage); isJoin && c.room == nil {
		c.handleJoin(join)
		return
	}
	sessionID := c.getSessionID()
	if sessionID == "" || !isPermitted(c.role, message) {
		c.socket.Close(socket.ForbiddenType)
		return
	}
	c.socket.SetTimeout(c.relay.timeouts.silence, socket.Silent)
	member{c, sessionID}.forwardMessage(message)
}

func (c *client) handleJoin(join api.JoinMessage) {
	sessionID, err := c.verifyJoin(join)
	if err != nil {
		c.refuseFrame(socket.InvalidToken, err)
		return
	}
	c.deviceID, c.instanceID, c.role = join.DeviceID, join.InstanceID, join.Role
	c.room = c.relay.acquireRoom(join.Code)
	c.room.waitForSubscription()

	join.SessionToken, join.DeviceToken = nil, nil
	join.SocketID, join.Resumed = &c.socketID, new(sessionID != "")
	c.room.addClient(c, sessionID, frame.Encode(join))
}

// verifyJoin returns the session id of a resumed join, and "" for a first join.
func (c *client) verifyJoin(join api.JoinMessage) (string, error) {
	signer := c.relay.options.Signer
	if join.SessionToken == nil {
		deviceID, err := signer.VerifyDeviceToken(*join.DeviceToken)
		if err == nil && deviceID != join.DeviceID {
			err = errors.New("deviceId differs from the device token")
		}
		return "", err
	}
	membership, err := signer.VerifySessionToken(*join.SessionToken)
	if err == nil && (membership.Code != join.Code || membership.DeviceID != join.DeviceID || membership.Role != join.Role) {
		err = errors.New("code, deviceId or role differs from the session token")
	}
	return membership.SessionID, err
}

func (c *client) refuseFrame(reason socket.CloseReason, err error) {
	c.relay.options.Logger.Debug("frame refused", "socket_id", c.socketID, "error", err)
	c.socket.Close(reason)
}

// getSessionID returns "" until the client is admitted.
func (c *client) getSessionID() string {
	if c.room == nil {
		return ""
	}
	return c.room.getSessionID(c)
}

func (c *client) leaveRoom() {
	if c.room != nil {
		c.room.removeClient(c)
		c.relay.releaseRoom(c.room)
	}
}
