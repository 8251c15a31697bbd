package socket

import "github.com/gorilla/websocket"

// CloseReason says why a socket ended. Code tells the client whether to
// reconnect; Name is the close frame's text and the label in metrics.
type CloseReason struct {
	Code int
	Name string
}

// The reasons for which a socket ends.
var (
	Left            = CloseReason{websocket.CloseNormalClosure, "left"}
	Silent          = CloseReason{websocket.CloseGoingAway, "silent"}
	Superseded      = CloseReason{websocket.CloseGoingAway, "superseded"}
	FrameTooLarge   = CloseReason{websocket.CloseMessageTooBig, "frame_too_large"}
	InternalError   = CloseReason{websocket.CloseInternalServerErr, "internal_error"}
	Restarting      = CloseReason{websocket.CloseServiceRestart, "restarting"}
	SlowConsumer    = CloseReason{websocket.CloseTryAgainLater, "slow_consumer"}
	InvalidFrame    = CloseReason{4400, "invalid_frame"}
	ForbiddenType   = CloseReason{4400, "forbidden_type"}
	InvalidToken    = CloseReason{4401, "invalid_token"}
	Denied          = CloseReason{4403, "denied"}
	JoinTimeout     = CloseReason{4408, "join_timeout"}
	ResponseTimeout = CloseReason{4408, "response_timeout"}
	DuplicateDevice = CloseReason{4409, "duplicate_device"}
	Disconnected    = CloseReason{4410, "disconnected"}
	RateLimit       = CloseReason{4429, "rate_limit"}
	PendingLimit    = CloseReason{4429, "pending_limit"}
	SessionLimit    = CloseReason{4429, "session_limit"}

	// PeerClosed is never sent: the client or the network ended the connection.
	PeerClosed = CloseReason{websocket.CloseAbnormalClosure, "peer_closed"}
)
