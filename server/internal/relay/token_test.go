package relay

import (
	"testing"
	"testing/synctest"

	"wingcue/server/api"
	"wingcue/server/internal/auth"
)

func TestJoinWithAnInvalidTokenClosesUnheard(t *testing.T) {
	n := startNode(t)
	s := startStage(n)
	first, resumed := s.buildFirstJoin("guest"), s.buildResumedJoin("guest", api.RoleDisplay)
	forger := newSigner("b")
	membership := auth.Membership{Code: s.code, SessionID: s.id, DeviceID: "guest", Role: api.RoleDisplay}
	var expiredFirst, expiredResumed message
	// The clock of synctest starts in the year 2000.
	synctest.Test(t, func(*testing.T) {
		expiredFirst, expiredResumed = s.buildFirstJoin("guest"), s.buildResumedJoin("guest", api.RoleDisplay)
	})

	for name, join := range map[string]message{
		"malformed device token":          first.with(message{"deviceToken": "token"}),
		"forged device token":             first.with(message{"deviceToken": mustGet(forger.IssueDeviceToken("guest"))}),
		"expired device token":            expiredFirst,
		"session token as device token":   first.with(message{"deviceToken": resumed["sessionToken"]}),
		"device token of another device":  first.with(message{"deviceId": "host"}),
		"empty session token":             resumed.with(message{"sessionToken": ""}),
		"forged session token":            resumed.with(message{"sessionToken": mustGet(forger.IssueSessionToken(membership))}),
		"expired session token":           expiredResumed,
		"device token as session token":   resumed.with(message{"sessionToken": first["deviceToken"]}),
		"session token of another device": resumed.with(message{"deviceId": "host"}),
		"session token of another role":   resumed.with(message{"role": "controller"}),
		"session token of another code":   n.createSession().buildResumedJoin("guest", api.RoleDisplay).with(message{"code": s.code}),
	} {
		t.Log(name)
		n.connect(join).expectClose(4401)
	}
	s.host.expectNothing()
}

func TestSessionsWithOneCodeExchangeNothing(t *testing.T) {
	n := startNode(t)
	s := startStage(n)
	stranger := n.resume(session{s.code, "other"}, "host", api.RoleController)

	stranger.send(snapshotRequest)
	stranger.send(buildSnapshot("display", "{}"))
	stranger.send(message{"type": "disconnect_device", "recipientId": "display"})
	stranger.send(buildState("{}"))
	stranger.expectType("ack")

	s.host.expectNothing()
	s.display.expectNothing()
}
