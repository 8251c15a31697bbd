package relay

import "crypto/rand"

const (
	// codeAlphabet has 32 characters, so a random byte maps to it without bias.
	codeAlphabet = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789"
	codeLength   = 6
)

// GenerateCode returns a random session code that has no room on this node.
func (r *Relay) GenerateCode() string {
	code := make([]byte, codeLength)
	for {
		rand.Read(code)
		for index, value := range code {
			code[index] = codeAlphabet[int(value)%len(codeAlphabet)]
		}
		if r.findRoom(string(code)) == nil {
			return string(code)
		}
	}
}

func (r *Relay) findRoom(code string) *room {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.rooms[code]
}

// acquireRoom returns the room of code, which lives until each call is matched
// by a releaseRoom.
func (r *Relay) acquireRoom(code string) *room {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	rm := r.rooms[code]
	if rm == nil {
		rm = &room{relay: r, code: code, subscribed: make(chan struct{})}
		r.rooms[code] = rm
		r.metrics.rooms.Inc()
		if r.broker != nil {
			r.broker.Subscribe(code)
		}
	}
	rm.referenceCount++
	return rm
}

func (r *Relay) releaseRoom(rm *room) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if rm.referenceCount--; rm.referenceCount > 0 {
		return
	}
	delete(r.rooms, rm.code)
	r.metrics.rooms.Dec()
	if r.broker != nil {
		r.broker.Unsubscribe(rm.code)
	}
}
