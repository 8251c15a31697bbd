package relay

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wingcue/server/internal/relay/frame"
)

func (s session) buildSignature(payload string) message {
	return message{"signature": signer.SignPayload(s.id, []byte(payload))}
}

func TestStateReachesAllOthersSigned(t *testing.T) {
	s := startStage(startNode(t))

	s.host.send(buildState("{}").with(message{"senderId": "operator", "role": "display", "signature": "x", "extra": 1}))

	for _, p := range []*peer{s.operator, s.display, s.monitor} {
		p.expect(buildState("{}").with(fromHost).with(s.buildSignature("{}")))
	}
}

func TestStateAndPresenceAreAcknowledged(t *testing.T) {
	s := startStage(startNode(t))
	for sequenceNumber, m := range []message{buildState("{}"), presence} {
		s.host.send(m.with(message{"sequenceNumber": sequenceNumber}))
		s.host.expect(message{"type": "ack", "sequenceNumber": sequenceNumber})
	}
}

func TestLargestPayloadIsForwardedWithoutGrowing(t *testing.T) {
	s := startStage(startNode(t))
	payload := strings.Repeat("<", frame.MaxPayloadBytes)

	s.host.sendText(`{"type":"state","sequenceNumber":1,"payload":"` + payload + `"}`)

	assert.True(t, strings.Contains(string(mustGet(s.display.read())), payload))
}

func TestControllerPresenceReachesAllOthersWithUnknownFields(t *testing.T) {
	s := startStage(startNode(t))
	extended := presence.with(message{"future": message{"values": []int{1}}})

	s.host.send(extended.with(fromDisplay))

	s.operator.expect(extended.with(fromHost))
	s.display.expect(extended.with(fromHost))
}

func TestDisplayPresenceReachesOnlyControllers(t *testing.T) {
	s := startStage(startNode(t))

	s.display.send(presence)

	s.host.expect(presence.with(fromDisplay))
	s.monitor.expectNothing()
}

func TestSnapshotRequestReachesAllOthers(t *testing.T) {
	s := startStage(startNode(t))

	s.display.send(snapshotRequest)

	s.host.expect(snapshotRequest.with(fromDisplay))
	s.monitor.expect(snapshotRequest.with(fromDisplay))
	s.display.expectNothing()
}

func TestControllerSnapshotReachesOnlyItsRecipientSigned(t *testing.T) {
	s := startStage(startNode(t))

	s.host.send(buildSnapshot("display", "{}"))

	s.display.expect(buildSnapshot("display", "{}").with(fromHost).with(s.buildSignature("{}")))
	s.monitor.expectNothing()
}

func TestDisplayCanPassOnASignedPayloadInAnotherEncoding(t *testing.T) {
	s := startStage(startNode(t))
	s.host.sendText(`{"type":"state","sequenceNumber":1,"payload":"\u00e9\/"}`)
	snapshot := buildSnapshot("monitor", "é/").with(message{"signature": s.display.expectType("state")["signature"]})
	s.monitor.expectType("state")

	s.display.send(snapshot)

	s.monitor.expect(snapshot.with(fromDisplay))
}

func TestDisplaySnapshotWithoutAValidSignatureIsDropped(t *testing.T) {
	n := startNode(t)
	s := startStage(n)
	snapshot := buildSnapshot("host", "{}")

	s.display.send(snapshot)
	s.display.send(snapshot.with(s.buildSignature("other payload")))
	s.display.send(snapshot.with(session{s.code, "other"}.buildSignature("{}")))
	s.display.expectNothing()

	s.host.expectNothing()
	n.waitForMetric(n.metrics.drops.WithLabelValues(dropInvalidSignature), 3)
}

func TestRelayAnswersAPingWithoutARecipient(t *testing.T) {
	s := startStage(startNode(t))
	startedAt := time.Now().UnixMilli()

	s.display.send(message{"type": "ping", "sentAt": 1799600000000.25})

	pong := s.display.expectType("pong")
	assert.Equal(t, "display", pong["recipientId"])
	assert.Equal(t, 1799600000000.25, pong["sentAt"])
	assert.GreaterOrEqual(t, pong["sessionTime"], float64(startedAt))
	assert.LessOrEqual(t, pong["sessionTime"], float64(time.Now().UnixMilli()))
}

func TestPingAndPongReachOnlyTheirRecipients(t *testing.T) {
	s := startStage(startNode(t))
	ping := message{"type": "ping", "sentAt": 1.5, "recipientId": "host"}
	pong := message{"type": "pong", "sentAt": 1.5, "recipientId": "display", "sessionTime": 2.5}

	s.display.send(ping)
	s.host.expect(ping.with(fromDisplay))
	s.host.send(pong)
	s.display.expect(pong.with(fromHost))

	s.operator.expectNothing()
}

func TestLeaveReachesAllOthersAndCloses(t *testing.T) {
	s := startStage(startNode(t))
	leave := message{"type": "leave"}

	s.display.send(leave)

	s.display.expectClose(1000)
	s.host.expect(leave.with(fromDisplay))
	s.monitor.expect(leave.with(fromDisplay))
}

func TestDisconnectClosesTheDeviceAndLeavesInItsName(t *testing.T) {
	s := startStage(startNode(t))

	s.host.send(message{"type": "disconnect_device", "recipientId": "display"})

	s.display.expectClose(4410)
	for _, p := range []*peer{s.host, s.operator, s.monitor} {
		p.expect(message{"type": "leave"}.with(fromDisplay))
	}
}

func TestControllerCannotDisconnectItself(t *testing.T) {
	s := startStage(startNode(t))

	s.host.send(message{"type": "disconnect_device", "recipientId": "host"})

	s.host.expectNothing()
}

func TestUnknownTypeIsDropped(t *testing.T) {
	n := startNode(t)
	s := startStage(n)

	s.host.send(message{"type": "future"})
	s.host.expectNothing()

	s.display.expectNothing()
	n.waitForMetric(n.metrics.drops.WithLabelValues(dropUnknownType), 1)
}

func TestDisplayMayNotSendControllerMessages(t *testing.T) {
	for _, m := range []message{
		buildState("{}"),
		buildAcceptance("socket"),
		buildDenial("socket", "pin"),
		{"type": "pong", "sentAt": 1, "recipientId": "monitor", "sessionTime": 2},
		{"type": "disconnect_device", "recipientId": "monitor"},
	} {
		t.Run(m["type"].(string), func(t *testing.T) {
			s := startStage(startNode(t))

			s.display.send(m.with(fromHost))

			s.display.expectClose(4400)
			s.monitor.expectNothing()
		})
	}
}

func TestAdmittedSocketMayNotJoinAgain(t *testing.T) {
	s := startStage(startNode(t))

	s.display.send(s.buildFirstJoin("display"))

	s.display.expectClose(4400)
}
