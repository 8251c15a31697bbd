package relay

import (
	"bytes"
	"encoding/json"

	"wingcue/server/api"
	"wingcue/server/internal/relay/frame"
)

// event is an operation on a room. Every node that has the room applies it to
// its own sockets, so no node needs to know where a device is. Exactly one of
// the pointers is set.
type event struct {
	// SessionID is the session that the event comes from and is confined to. It
	// is empty only for the delivery of a first join, which has no session yet.
	SessionID string `json:"sessionId"`

	Delivery      *delivery      `json:"delivery,omitempty"`
	JoinResponse  *joinResponse  `json:"joinResponse,omitempty"`
	Admission     *admission     `json:"admission,omitempty"`
	Disconnection *disconnection `json:"disconnection,omitempty"`
}

// delivery sends a frame to the admitted sockets that match every filter.
type delivery struct {
	// SenderID is skipped, also on a socket that the device has opened since.
	SenderID      string   `json:"senderId,omitempty"`
	RecipientID   string   `json:"recipientId,omitempty"`
	RecipientRole api.Role `json:"recipientRole,omitempty"`

	IsRequest bool `json:"isRequest,omitempty"`
	// IsDroppable marks a join or a display's frame, which a congested recipient
	// does not get. Heartbeats and retries repair the loss.
	IsDroppable       bool `json:"isDroppable,omitempty"`
	IsDisplaySnapshot bool `json:"isDisplaySnapshot,omitempty"`

	Frame []byte `json:"-"`
}

// joinResponse is a controller's decision. An empty Denial accepts the join.
type joinResponse struct {
	SocketID string           `json:"socketId"`
	Denial   api.DenialReason `json:"denial,omitempty"`
}

// admission announces a device's socket, so that its earlier one is closed.
type admission struct {
	SocketID   string `json:"socketId"`
	DeviceID   string `json:"deviceId"`
	InstanceID string `json:"instanceId"`
	AdmittedAt int64  `json:"admittedAt"` // Unix microseconds
}

type disconnection struct {
	DeviceID string `json:"deviceId"`
}

// encodeEvent puts a delivery's frame on a second line, where no node has to
// escape or parse it again.
func encodeEvent(e event) []byte {
	data := append(frame.Encode(e), '\n')
	if e.Delivery != nil {
		data = append(data, e.Delivery.Frame...)
	}
	return data
}

func decodeEvent(data []byte) (event, error) {
	header, body, _ := bytes.Cut(data, []byte("\n"))
	var e event
	if err := json.Unmarshal(header, &e); err != nil {
		return event{}, err
	}
	if e.Delivery != nil {
		e.Delivery.Frame = body
	}
	return e, nil
}
