package socket

import (
	"io"
	"sync"

	"github.com/gorilla/websocket"
)

// ReadFrames passes each text frame to handleFrame, in order, until the
// connection ends, and returns why it ended. Frames that arrive after Close are
// discarded.
func (s *Socket) ReadFrames(handleFrame func(io.Reader)) CloseReason {
	s.conn.SetPingHandler(s.limitControlFrames(s.conn.PingHandler()))
	s.conn.SetPongHandler(s.limitControlFrames(s.conn.PongHandler()))

	var handler sync.WaitGroup
	for {
		frameType, reader, err := s.conn.NextReader()
		if err != nil {
			s.Abort()
			return *s.closeReason.Load()
		}
		if frameType != websocket.TextMessage {
			s.Close(InvalidFrame)
		}
		if s.IsOpen() {
			// Parsing grows a stack. A short-lived goroutine takes that growth,
			// so that this one stays small while it waits.
			handler.Go(func() { handleFrame(reader) })
			handler.Wait()
		}
	}
}

// CountFrame charges one frame to the rate limit. Past the limit, it closes the
// socket and returns false.
func (s *Socket) CountFrame() bool {
	if !s.limiter.Allow() {
		s.Close(RateLimit)
		return false
	}
	return true
}

func (s *Socket) limitControlFrames(handle func(string) error) func(string) error {
	return func(data string) error {
		if !s.CountFrame() {
			return nil
		}
		return handle(data)
	}
}
