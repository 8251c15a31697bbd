package relay

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wingcue/server/api"
	"wingcue/server/internal/auth"
)

// requestJoin returns a pending socket that both controllers have heard of.
func (s stage) requestJoin(n *node, deviceID string) (p *peer, socketID string) {
	p = n.connect(s.buildFirstJoin(deviceID))
	s.host.expectJoin(deviceID)
	return p, s.operator.expectJoin(deviceID)
}

func TestFirstJoinReachesControllersWithoutItsToken(t *testing.T) {
	n := startNode(t)
	s := startStage(n)

	n.connect(s.buildFirstJoin("guest").with(message{"socketId": "chosen", "resumed": true, "extra": 1}))

	join := s.host.expectType("join")
	assert.NotEqual(t, "chosen", join["socketId"])
	s.operator.expect(s.buildPublicJoin("guest", api.RoleDisplay).
		with(message{"pinHash": pinHash, "socketId": join["socketId"], "resumed": false}))
	s.display.expectNothing()
}

func TestDisplayKeyReachesControllers(t *testing.T) {
	n := startNode(t)
	s := startStage(n)
	join := s.buildFirstJoin("guest").with(message{"displayKey": strings.Repeat("b", 32)})
	delete(join, "pinHash")

	n.connect(join)

	assert.Equal(t, join["displayKey"], s.host.expectType("join")["displayKey"])
}

func TestResumedJoinReachesControllersWithoutItsToken(t *testing.T) {
	n := startNode(t)
	s := startStage(n)

	n.resume(s.session, "guest", api.RoleDisplay)

	socketID := s.host.expectJoin("guest")
	s.operator.expect(s.buildPublicJoin("guest", api.RoleDisplay).with(message{"socketId": socketID, "resumed": true}))
}

func TestAcceptedJoinGetsATokenForTheControllersSession(t *testing.T) {
	n := startNode(t)
	s := startStage(n)
	guest, socketID := s.requestJoin(n, "guest")

	s.host.send(buildAcceptance(socketID))

	joined := guest.expectType("joined")
	assert.Equal(t, publicURL, joined["publicUrl"])
	membership, err := signer.VerifySessionToken(joined["sessionToken"].(string))
	require.NoError(t, err)
	assert.Equal(t, auth.Membership{Code: s.code, SessionID: s.id, DeviceID: "guest", Role: api.RoleDisplay}, membership)
}

func TestDeniedJoinGetsTheReasonAndCloses(t *testing.T) {
	n := startNode(t)
	s := startStage(n)
	guest, socketID := s.requestJoin(n, "guest")

	s.host.send(buildDenial(socketID, "pin"))

	guest.expect(buildDenial(socketID, "pin"))
	guest.expectClose(4403)
}

func TestFirstJoinResponseIsFinal(t *testing.T) {
	n := startNode(t)
	s := startStage(n)
	guest, socketID := s.requestJoin(n, "guest")
	s.host.send(buildAcceptance(socketID))
	guest.expectType("joined")

	s.operator.send(buildDenial(socketID, "limit"))
	s.operator.expectNothing()

	guest.expectNothing()
}

func TestPendingSocketReceivesNoSessionTraffic(t *testing.T) {
	n := startNode(t)
	s := startStage(n)
	guest, socketID := s.requestJoin(n, "guest")
	s.requestJoin(n, "other")

	for _, m := range []message{buildState("{}"), presence, snapshotRequest, buildSnapshot("guest", "{}")} {
		s.host.send(m)
	}
	s.host.send(buildAcceptance(socketID))

	guest.expectType("joined")
}

func TestPendingSocketMaySendNothing(t *testing.T) {
	n := startNode(t)
	s := n.createSession()
	for _, m := range []message{relayPing, snapshotRequest, s.buildFirstJoin("guest"), {"type": "future"}} {
		n.connect(s.buildFirstJoin("guest"), m).expectClose(4400)
	}
}

func TestFirstFrameMustBeAJoin(t *testing.T) {
	n := startNode(t)
	for _, m := range []message{relayPing, buildState("{}"), {"type": "future"}} {
		n.connect(m).expectClose(4400)
	}
}

func TestResumedJoinCanBeDeniedForTheLimit(t *testing.T) {
	n := startNode(t)
	s := startStage(n)
	guest := n.resume(s.session, "guest", api.RoleDisplay)
	socketID := s.host.expectJoin("guest")

	s.host.send(buildDenial(socketID, "limit"))

	guest.expect(buildDenial(socketID, "limit"))
	guest.expectClose(4403)
}

func TestResumedJoinIgnoresOtherDenials(t *testing.T) {
	n := startNode(t)
	s := startStage(n)
	guest := n.resume(s.session, "guest", api.RoleDisplay)
	socketID := s.host.expectJoin("guest")

	s.host.send(buildDenial(socketID, "pin"))
	s.host.send(buildDenial(socketID, "locked"))
	s.host.expectNothing()

	guest.expectNothing()
}

func TestResumedJoinIgnoresALateDenial(t *testing.T) {
	n := startNode(t, func(_ *Options, limits *timeouts) { limits.joinResponse = shortTimeout })
	s := startStage(n)
	guest := n.resume(s.session, "guest", api.RoleDisplay)
	socketID := s.host.expectJoin("guest")
	time.Sleep(2 * shortTimeout)

	s.host.send(buildDenial(socketID, "limit"))
	s.host.expectNothing()

	guest.expectNothing()
}

func TestResumedJoinIgnoresAnotherSessionsDenial(t *testing.T) {
	n := startNode(t)
	s := startStage(n)
	stranger := n.resume(session{s.code, "other"}, "stranger", api.RoleController)
	guest := n.resume(s.session, "guest", api.RoleDisplay)

	stranger.send(buildDenial(s.host.expectJoin("guest"), "limit"))
	stranger.expectNothing()

	guest.expectNothing()
}

func TestAnotherInstanceOfADeviceStopsTheFirst(t *testing.T) {
	n := startNode(t)
	s := startStage(n)

	second := n.connect(s.buildResumedJoin("display", api.RoleDisplay).with(message{"instanceId": "relaunch"}))

	s.display.expectClose(4409)
	second.expectType("joined")
}

func TestSameInstanceOfADeviceSupersedesItsSocket(t *testing.T) {
	n := startNode(t)
	s := startStage(n)

	n.resume(s.session, "display", api.RoleDisplay)

	s.display.expectClose(1001)
}

func TestPendingJoinDoesNotReplaceAnAdmittedSocket(t *testing.T) {
	n := startNode(t)
	s := startStage(n)

	s.requestJoin(n, "display")

	s.display.expectNothing()
}
