// Package relay forwards messages between the devices of a session, as
// docs/protocol.md describes. It keeps a room for each code that has a socket,
// and nothing after the last one closes.
//
// Locks are taken in the order Relay.mutex, room.mutex, then the internal locks
// of a socket or of the broker. None is held during network I/O.
package relay

import (
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/redis/go-redis/v9"

	"wingcue/server/internal/auth"
	"wingcue/server/internal/relay/broker"
	"wingcue/server/internal/relay/socket"
)

// The refusals of Upgrade.
var (
	ErrAddressLimit     = errors.New("too many sockets from the client address")
	ErrShuttingDown     = errors.New("relay is shutting down")
	ErrInvalidHandshake = errors.New("invalid WebSocket handshake")
)

// Options configures a Relay.
type Options struct {
	Signer *auth.Signer
	// PublicURL is the origin of join links.
	PublicURL            string
	MaxSocketsPerAddress int
	Logger               *slog.Logger
	// Redis connects the rooms of several nodes, and is nil for a single node.
	// It needs ContextTimeoutEnabled. The caller closes it after Shutdown.
	Redis      *redis.Client
	Registerer prometheus.Registerer
}

type timeouts struct {
	join         time.Duration // from the upgrade to the join
	joinResponse time.Duration // from the join to a controller's response
	silence      time.Duration // between the frames of an admitted socket
	subscription time.Duration // for a room's Redis subscription
	close        time.Duration // for the client's half of a closing handshake
}

var defaultTimeouts = timeouts{
	join:         5 * time.Second,
	joinResponse: 5 * time.Second,
	silence:      90 * time.Second,
	subscription: 250 * time.Millisecond,
	close:        5 * time.Second,
}

var upgrader = websocket.Upgrader{
	HandshakeTimeout: 5 * time.Second,
	ReadBufferSize:   1 << 10,
	WriteBufferPool:  &sync.Pool{},
	// Credentials travel in frames and never in cookies, so a page of another
	// origin gains nothing from the visitor's browser.
	CheckOrigin: func(*http.Request) bool { return true },
	// The caller of Upgrade writes the error response.
	Error: func(http.ResponseWriter, *http.Request, int, error) {},
}

// Relay is one node's set of sockets and rooms. It is safe for concurrent use.
type Relay struct {
	options  Options
	timeouts timeouts
	metrics  *metrics
	broker   *broker.Broker // nil without Redis

	// reservations counts the upgrades and sockets that Shutdown waits for.
	reservations sync.WaitGroup

	// mutex guards the fields below, and room.referenceCount.
	mutex          sync.Mutex
	rooms          map[string]*room // by code
	sockets        map[*socket.Socket]struct{}
	addressCounts  map[string]int
	isShuttingDown bool
}

// New returns a running Relay. Shutdown releases it.
func New(options Options) *Relay {
	r := &Relay{
		options:       options,
		timeouts:      defaultTimeouts,
		metrics:       newMetrics(options.Registerer),
		rooms:         map[string]*room{},
		sockets:       map[*socket.Socket]struct{}{},
		addressCounts: map[string]int{},
	}
	if options.Redis != nil {
		r.broker = broker.New(broker.Options{
			Client:       options.Redis,
			Logger:       options.Logger,
			OnMessage:    r.handleRemoteEvent,
			OnSubscribed: r.handleSubscribed,
			OnDrop:       r.metrics.countDrop,
		})
	}
	return r
}

// Upgrade takes over the request's connection and serves it in the background.
// With an error, it has written nothing and the caller must respond.
func (r *Relay) Upgrade(writer http.ResponseWriter, request *http.Request, clientAddress string) error {
	if err := r.reserveAddress(clientAddress); err != nil {
		return err
	}
	conn, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		r.releaseAddress(clientAddress)
		if errors.As(err, &websocket.HandshakeError{}) {
			return fmt.Errorf("%w: %w", ErrInvalidHandshake, err)
		}
		// The connection broke after it was hijacked, so no response can be sent.
		return nil
	}

	c := newClient(r, socket.New(conn, r.timeouts.close))
	r.addSocket(c.socket)
	go func() {
		reason := c.socket.ReadFrames(c.handleFrame)
		c.leaveRoom()
		r.removeSocket(c.socket, reason)
		r.releaseAddress(clientAddress)
	}()
	return nil
}

func (r *Relay) reserveAddress(address string) error {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.isShuttingDown {
		return ErrShuttingDown
	}
	if r.addressCounts[address] >= r.options.MaxSocketsPerAddress {
		return ErrAddressLimit
	}
	r.addressCounts[address]++
	r.reservations.Add(1)
	return nil
}

func (r *Relay) releaseAddress(address string) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if r.addressCounts[address]--; r.addressCounts[address] == 0 {
		delete(r.addressCounts, address)
	}
	r.reservations.Done()
}

func (r *Relay) addSocket(s *socket.Socket) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.sockets[s] = struct{}{}
	r.metrics.sockets.Inc()
	// Shutdown may have listed the sockets during this one's upgrade.
	if r.isShuttingDown {
		s.Close(socket.Restarting)
	}
}

func (r *Relay) removeSocket(s *socket.Socket, reason socket.CloseReason) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	delete(r.sockets, s)
	r.metrics.sockets.Dec()
	r.metrics.closes.WithLabelValues(reason.Name).Inc()
}
