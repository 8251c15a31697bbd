package relay

import (
	"strconv"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"wingcue/server/api"
	"wingcue/server/internal/relay/frame"
	"wingcue/server/internal/relay/socket"
)

// floodCount exceeds the rate limit even if sending it takes a minute.
const floodCount = 10 * socket.FrameBurst

func TestInvalidFrameCloses(t *testing.T) {
	n := startNode(t)
	for _, text := range []string{"text", `{"type":"state"}`, strings.Repeat("[", frame.MaxBytes)} {
		p := n.resume(n.createSession(), "host", api.RoleController)
		p.sendText(text)
		p.expectClose(4400)
	}
	n.waitForMetric(n.metrics.closes.WithLabelValues(socket.InvalidFrame.Name), 3)
}

func TestBinaryFrameCloses(t *testing.T) {
	s := startStage(startNode(t))
	require.NoError(t, s.host.conn.WriteMessage(websocket.BinaryMessage, []byte(`{"type":"leave"}`)))
	s.host.expectClose(4400)
}

func TestOversizedFrameCloses(t *testing.T) {
	n := startNode(t)
	for _, m := range []message{
		buildState(strings.Repeat("a", 8*frame.MaxBytes)),
		buildState(strings.Repeat("a", frame.MaxPayloadBytes+1)),
		presence.with(message{"padding": strings.Repeat("a", frame.MaxSmallBytes)}),
	} {
		p := n.resume(n.createSession(), "host", api.RoleController)
		p.send(m)
		p.expectClose(1009)
	}
}

func TestSocketMayNotSendALargeFrameBeforeAdmission(t *testing.T) {
	startNode(t).connect(buildState(strings.Repeat("a", frame.MaxSmallBytes))).expectClose(1009)
}

func fillSession(n *node) session {
	s := n.createSession()
	for index := range maxAdmittedPerSession {
		n.resume(s, strconv.Itoa(index), api.RoleDisplay)
	}
	return s
}

func TestFullSessionRefusesAnotherDevice(t *testing.T) {
	n := startNode(t)
	n.connect(fillSession(n).buildResumedJoin("late", api.RoleDisplay)).expectClose(4429)
}

func TestFullSessionLetsItsDeviceRejoin(t *testing.T) {
	n := startNode(t)
	n.connect(fillSession(n).buildResumedJoin("0", api.RoleDisplay)).expectType("joined")
}

func TestPendingSocketsAreLimitedPerCode(t *testing.T) {
	n := startNode(t)
	s := startStage(n)
	for index := range maxPendingPerCode {
		s.requestJoin(n, strconv.Itoa(index))
	}

	n.connect(s.buildFirstJoin("late")).expectClose(4429)

	s.host.expectNothing()
}

func TestPendingSocketsAreLimitedPerDevice(t *testing.T) {
	n := startNode(t)
	s := startStage(n)
	for range maxPendingPerDevice {
		s.requestJoin(n, "guest")
	}

	n.connect(s.buildFirstJoin("guest")).expectClose(4429)
}

func TestPendingSocketsDoNotBlockAResumedJoin(t *testing.T) {
	n := startNode(t)
	s := startStage(n)
	for index := range maxPendingPerCode {
		s.requestJoin(n, strconv.Itoa(index))
	}

	n.connect(s.buildResumedJoin("guest", api.RoleDisplay)).expectType("joined")
}

func TestBurstWithinTheRateLimitIsServed(t *testing.T) {
	s := startStage(startNode(t))
	for range socket.FrameBurst - 1 { // the join was the first frame
		s.display.expectNothing()
	}
}

func TestFloodClosesOnlyItsSender(t *testing.T) {
	n := startNode(t)
	flooded, other := startStage(n), startStage(n)

	for range floodCount {
		flooded.display.send(presence)
	}

	other.host.send(buildState("{}"))
	other.display.expectType("state")
	flooded.display.skipToClose(4429)
	flooded.monitor.expectNothing()
}

func TestFloodOfControlFramesCloses(t *testing.T) {
	p := startNode(t).connect()
	for range floodCount {
		require.NoError(t, p.conn.WriteMessage(websocket.PingMessage, nil))
	}
	p.expectClose(4429)
}

func TestStalledReaderIsClosedWithoutDelayingItsRoom(t *testing.T) {
	n := startNode(t)
	s := n.createSession()
	stalled := n.resume(s, "stalled", api.RoleDisplay)
	display := n.resume(s, "display", api.RoleDisplay)
	host := n.resume(s, "host", api.RoleController)
	state := string(frame.Encode(buildState(strings.Repeat("a", frame.MaxPayloadBytes))))

	// The kernel's buffers fill before the queue does.
	for n.findClient(s, "stalled") != nil {
		host.sendText(state)
		mustGet(display.read())
	}

	stalled.skipToClose(1013)
	display.expectNothing()
}
