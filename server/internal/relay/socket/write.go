package socket

import "github.com/gorilla/websocket"

// Send queues a text frame, which the caller must not modify afterwards. A
// client that lets the queue overflow is closed, since its rejoin fetches a
// snapshot of all that it missed.
func (s *Socket) Send(frame []byte) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if !s.IsOpen() {
		return
	}
	if s.queuedBytes+len(frame) > maxQueuedBytes {
		s.queue = nil
		s.closeLocked(SlowConsumer)
		return
	}
	s.queue = append(s.queue, frame)
	s.queuedBytes += len(frame)
	s.startWriterLocked()
}

// IsCongested reports whether the queue is at least half full.
func (s *Socket) IsCongested() bool {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.queuedBytes >= maxQueuedBytes/2
}

func (s *Socket) startWriterLocked() {
	if !s.isWriting {
		s.isWriting = true
		go s.writeQueue()
	}
}

// writeQueue runs only while there is something to write. Writes need no
// deadline: every socket ends in Abort, which interrupts them.
func (s *Socket) writeQueue() {
	frame, reason := s.takeFrame(0)
	for frame != nil {
		if s.conn.WriteMessage(websocket.TextMessage, frame) != nil {
			s.Abort()
			return
		}
		frame, reason = s.takeFrame(len(frame))
	}
	if reason != nil && s.conn.WriteMessage(websocket.CloseMessage, websocket.FormatCloseMessage(reason.Code, reason.Name)) != nil {
		s.Abort()
	}
}

// takeFrame returns the next frame. With an empty queue it ends the writer's
// turn and returns the close reason, if any: nothing is queued after that is set.
func (s *Socket) takeFrame(writtenBytes int) ([]byte, *CloseReason) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.queuedBytes -= writtenBytes
	if len(s.queue) == 0 {
		s.queue = nil
		s.isWriting = false
		return nil, s.closeReason.Load()
	}
	frame := s.queue[0]
	s.queue[0] = nil
	s.queue = s.queue[1:]
	return frame, nil
}
