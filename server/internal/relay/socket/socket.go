// Package socket wraps one WebSocket connection: a bounded send queue, a
// timeout, a frame rate limit and the closing handshake. An idle socket costs
// one goroutine with a small stack.
package socket

import (
	"sync"
	"sync/atomic"
	"time"

	"github.com/gorilla/websocket"
	"golang.org/x/time/rate"
)

const (
	// maxQueuedBytes limits the frames that wait for one client.
	maxQueuedBytes = 1 << 20
	// FrameBurst is the number of frames that a client may send at once.
	FrameBurst      = 400
	framesPerSecond = 50
)

// Socket is safe for concurrent use. Only ReadFrames blocks, so the other
// methods may be called under a lock.
type Socket struct {
	conn         *websocket.Conn
	limiter      *rate.Limiter
	closeTimeout time.Duration

	// closeReason is nil while the socket is open. It is set once, under mutex.
	closeReason atomic.Pointer[CloseReason]

	// mutex guards the fields below, and is never held during network I/O.
	mutex         sync.Mutex
	queue         [][]byte
	queuedBytes   int // includes the frame that is being written
	isWriting     bool
	timer         *time.Timer
	timeoutReason CloseReason
}

// New takes ownership of conn. The client has closeTimeout to complete a
// closing handshake.
func New(conn *websocket.Conn, closeTimeout time.Duration) *Socket {
	return &Socket{conn: conn, limiter: rate.NewLimiter(framesPerSecond, FrameBurst), closeTimeout: closeTimeout}
}

// IsOpen reports whether the socket still sends and receives frames.
func (s *Socket) IsOpen() bool {
	return s.closeReason.Load() == nil
}

// SetTimeout closes the socket with reason after timeout, unless it is called
// again before then.
func (s *Socket) SetTimeout(timeout time.Duration, reason CloseReason) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if !s.IsOpen() {
		return
	}
	s.timeoutReason = reason
	if s.timer == nil {
		s.timer = time.AfterFunc(timeout, s.handleTimeout)
	} else {
		s.timer.Reset(timeout)
	}
}

func (s *Socket) handleTimeout() {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.closeLocked(s.timeoutReason)
}

// Close sends the queued frames and then a close frame. The first reason stands.
func (s *Socket) Close(reason CloseReason) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.closeLocked(reason)
}

func (s *Socket) closeLocked(reason CloseReason) {
	if !s.IsOpen() {
		return
	}
	s.closeReason.Store(new(reason))
	// The connection stays up until the client answers: closing it with unread
	// input resets it, and the client could then lose the close code.
	s.stopTimerLocked()
	s.timer = time.AfterFunc(s.closeTimeout, s.Abort)
	s.startWriterLocked()
}

// Abort ends the connection without a closing handshake.
func (s *Socket) Abort() {
	s.mutex.Lock()
	s.closeReason.CompareAndSwap(nil, &PeerClosed)
	s.stopTimerLocked()
	s.mutex.Unlock()
	_ = s.conn.Close() // fails only if it is already closed
}

func (s *Socket) stopTimerLocked() {
	if s.timer != nil {
		s.timer.Stop()
	}
}
