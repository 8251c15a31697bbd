package relay

import (
	"context"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	dto "github.com/prometheus/client_model/go"
	"github.com/stretchr/testify/require"
	"go.uber.org/goleak"

	"wingcue/server/api"
	"wingcue/server/internal/auth"
)

const (
	publicURL     = "https://wingcue.test"
	clientAddress = "192.0.2.1"
	// waitTimeout only ends a failing test.
	waitTimeout  = 20 * time.Second
	shortTimeout = 50 * time.Millisecond
	pollInterval = 5 * time.Millisecond
)

var signer = newSigner("a")

func TestMain(m *testing.M) {
	// After an outage, this goroutine of go-redis outlives its client by up to 1 s.
	goleak.VerifyTestMain(m, goleak.IgnoreAnyFunction("github.com/redis/go-redis/v9/internal/pool.(*ConnPool).tryDial"))
}

func newSigner(keyCharacter string) *auth.Signer {
	return mustGet(auth.NewSigner([]byte(strings.Repeat(keyCharacter, auth.MinKeyBytes))))
}

func mustGet[T any](value T, err error) T {
	if err != nil {
		panic(err)
	}
	return value
}

// node is a relay behind a loopback HTTP server.
type node struct {
	*Relay
	t   testing.TB
	url string
}

// startNode sets timeouts that never expire, so a test shortens the one it needs.
func startNode(t testing.TB, configure ...func(*Options, *timeouts)) *node {
	options := Options{
		Signer:               signer,
		PublicURL:            publicURL,
		MaxSocketsPerAddress: 2000,
		Logger:               slog.New(slog.DiscardHandler),
		Registerer:           prometheus.NewRegistry(),
	}
	limits := timeouts{time.Hour, time.Hour, time.Hour, time.Hour, time.Hour}
	for _, apply := range configure {
		apply(&options, &limits)
	}
	relay := New(options)
	relay.timeouts = limits

	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if err := relay.Upgrade(writer, request, clientAddress); err != nil {
			http.Error(writer, err.Error(), http.StatusTeapot)
		}
	}))
	n := &node{relay, t, "ws" + strings.TrimPrefix(server.URL, "http")}
	t.Cleanup(func() {
		server.Close()
		require.NoError(t, n.drain())
		require.Empty(t, relay.rooms, "leaked rooms")
		require.Empty(t, relay.sockets, "leaked sockets")
		require.Empty(t, relay.addressCounts, "leaked address counts")
	})
	return n
}

func (n *node) drain() error {
	ctx, cancel := context.WithTimeout(context.Background(), waitTimeout)
	defer cancel()
	return n.Shutdown(ctx)
}

func (n *node) waitForMetric(metric prometheus.Metric, expected float64) {
	n.t.Helper()
	require.Eventually(n.t, func() bool {
		var sample dto.Metric
		return metric.Write(&sample) == nil && sample.GetCounter().GetValue()+sample.GetGauge().GetValue() == expected
	}, waitTimeout, pollInterval, "expected %v for %v", expected, metric.Desc())
}

type session struct {
	code string
	id   string
}

func (n *node) createSession() session {
	return session{n.GenerateCode(), auth.GenerateSessionID()}
}

func (s session) buildResumedJoin(deviceID string, role api.Role) message {
	token := mustGet(signer.IssueSessionToken(auth.Membership{Code: s.code, SessionID: s.id, DeviceID: deviceID, Role: role}))
	return s.buildPublicJoin(deviceID, role).with(message{"sessionToken": token})
}

func (s session) buildFirstJoin(deviceID string) message {
	return s.buildPublicJoin(deviceID, api.RoleDisplay).
		with(message{"deviceToken": mustGet(signer.IssueDeviceToken(deviceID)), "pinHash": pinHash})
}

func (s session) buildPublicJoin(deviceID string, role api.Role) message {
	return message{"type": "join", "code": s.code, "deviceId": deviceID, "instanceId": "launch", "name": "Phone", "role": role}
}

// resume returns an admitted socket.
func (n *node) resume(s session, deviceID string, role api.Role) *peer {
	n.t.Helper()
	p := n.connect(s.buildResumedJoin(deviceID, role))
	p.expectType("joined")
	return p
}

// findClient returns the relay's end of a device's admitted socket, or nil.
func (n *node) findClient(s session, deviceID string) *client {
	rm := n.findRoom(s.code)
	rm.mutex.Lock()
	defer rm.mutex.Unlock()
	return rm.findDeviceLocked(s.id, deviceID)
}

// stage is a session of two controllers and two displays with nothing unread.
type stage struct {
	session
	host, operator, display, monitor *peer
}

// startStage spreads the devices over nodes, in turn.
func startStage(nodes ...*node) stage {
	s := stage{session: nodes[0].createSession()}
	s.host = nodes[0].resume(s.session, "host", api.RoleController)
	s.operator = nodes[1%len(nodes)].resume(s.session, "operator", api.RoleController)
	s.host.expectJoin("operator")
	// The host's own join may still be in transit to the operator's node.
	s.host.send(relayPing.with(message{"recipientId": "operator"}))
	if s.operator.receive()["type"] == "join" {
		s.operator.expectType("ping")
	}
	addDisplay := func(n *node, deviceID string) *peer {
		p := n.resume(s.session, deviceID, api.RoleDisplay)
		s.host.expectJoin(deviceID)
		s.operator.expectJoin(deviceID)
		return p
	}
	s.display = addDisplay(nodes[2%len(nodes)], "display")
	s.monitor = addDisplay(nodes[3%len(nodes)], "monitor")
	return s
}
