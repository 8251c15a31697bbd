package relay

import (
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"wingcue/server/api"
	"wingcue/server/internal/relay/frame"
	"wingcue/server/internal/relay/socket"
)

func TestRequestedRepliesAreNotRateLimited(t *testing.T) {
	n := startNode(t)
	s := n.createSession()
	host := n.resume(s, "host", api.RoleController)

	for range 5 {
		display := n.resume(s, "display", api.RoleDisplay)
		host.send(buildAcceptance(host.expectJoin("display")))
		for range socket.FrameBurst/2 - 1 {
			display.send(snapshotRequest)
			display.send(relayPing.with(message{"recipientId": "host"}))
			host.expectType("snapshot_request")
			host.expectType("ping")
			host.send(buildSnapshot("display", "{}"))
			host.send(message{"type": "pong", "recipientId": "display", "sentAt": 1, "sessionTime": 2})
		}
	}

	host.expectNothing()
}

func TestUnrequestedRepliesAreRateLimited(t *testing.T) {
	s := startStage(startNode(t))
	for range floodCount {
		s.host.send(buildSnapshot("nobody", "{}"))
	}
	s.host.expectClose(4429)
}

func (s session) buildSignedSnapshot(recipientID string) message {
	return buildSnapshot(recipientID, "{}").with(s.buildSignature("{}"))
}

func TestReplayedDisplaySnapshotIsDropped(t *testing.T) {
	s := startStage(startNode(t))
	s.display.send(s.buildSignedSnapshot("host"))
	s.host.expectType("snapshot")

	s.display.send(s.buildSignedSnapshot("host"))

	s.display.expectNothing()
	s.host.expectNothing()
}

func TestDisplayCannotReplayASnapshotByRejoining(t *testing.T) {
	n := startNode(t)
	s := startStage(n)
	s.display.send(s.buildSignedSnapshot("monitor"))
	s.monitor.expectType("snapshot")

	rejoined := n.resume(s.session, "display", api.RoleDisplay)
	rejoined.send(s.buildSignedSnapshot("monitor"))

	rejoined.expectNothing()
	s.monitor.expectNothing()
}

func TestEachDisplayAnswersEachSnapshotRequest(t *testing.T) {
	s := startStage(startNode(t))
	for range 2 {
		s.host.send(snapshotRequest)
		for _, display := range []*peer{s.display, s.monitor} {
			display.expectType("snapshot_request")
			display.send(s.buildSignedSnapshot("host"))
			s.host.expectType("snapshot")
		}
	}
}

// startCongestedHost returns a session whose host has stopped reading. Its queue
// is half full, behind the kernel's buffers.
func startCongestedHost(n *node) session {
	s := n.createSession()
	n.resume(s, "host", api.RoleController)
	operator := n.resume(s, "operator", api.RoleController)
	snapshot := buildSnapshot("host", strings.Repeat("a", frame.MaxPayloadBytes))
	for host := n.findClient(s, "host"); !host.socket.IsCongested(); {
		operator.send(snapshot)
		operator.expectNothing()
	}
	return s
}

func TestDisplayFloodCannotOverflowAControllersQueue(t *testing.T) {
	const displayCount = 4
	n := startNode(t)
	s := startCongestedHost(n)
	n.findClient(s, "operator").socket.Abort()
	largePresence := presence.with(message{"padding": strings.Repeat("a", frame.MaxSmallBytes-128)})

	for index := range displayCount {
		display := n.resume(s, strconv.Itoa(index), api.RoleDisplay)
		for range socket.FrameBurst - 1 {
			display.send(largePresence)
			display.expectType("ack")
		}
	}

	assert.NotNil(t, n.findClient(s, "host"))
}
