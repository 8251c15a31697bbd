package relay

import (
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/require"

	"wingcue/server/api"
)

// startOutage returns two nodes whose Redis has stopped.
func startOutage(t *testing.T) (server *miniredis.Miniredis, first, second *node) {
	server = miniredis.RunT(t)
	shortenSubscription := func(_ *Options, limits *timeouts) { limits.subscription = shortTimeout }
	first = startNode(t, withRedis(t, "redis://"+server.Addr()), shortenSubscription)
	second = startNode(t, withRedis(t, "redis://"+server.Addr()), shortenSubscription)
	server.Close()
	return server, first, second
}

func TestOneNodeWorksWhileRedisIsDown(t *testing.T) {
	_, n, _ := startOutage(t)
	s := startStage(n)

	s.host.send(buildState("{}"))

	s.display.expectType("state")
}

func TestRoomSpansNodesAgainAfterARedisRestart(t *testing.T) {
	server := miniredis.RunT(t)
	redisURL := "redis://" + server.Addr()
	s := startStage(startNode(t, withRedis(t, redisURL)), startNode(t, withRedis(t, redisURL)))
	channel := server.PubSubChannels("")[0]
	waitForSubscribers := func(expected int) {
		require.Eventually(t, func() bool { return server.PubSubNumSub(channel)[channel] == expected }, waitTimeout, pollInterval)
	}

	server.Close()
	waitForSubscribers(0)
	require.NoError(t, server.Restart())
	waitForSubscribers(2)
	s.host.send(buildState("{}"))

	s.monitor.expectType("state")
}

func TestDeviceAdmittedTwiceDuringAnOutageKeepsItsLaterSocket(t *testing.T) {
	server, first, second := startOutage(t)
	s := first.createSession()
	earlier := first.resume(s, "display", api.RoleDisplay)
	later := second.connect(s.buildResumedJoin("display", api.RoleDisplay).with(message{"instanceId": "relaunch"}))
	later.expectType("joined")
	// Both nodes' announcement and join expire, so only new announcements remain.
	first.waitForMetric(first.metrics.drops.WithLabelValues("publish_expired"), 2)
	second.waitForMetric(second.metrics.drops.WithLabelValues("publish_expired"), 2)

	require.NoError(t, server.Restart())

	earlier.expectClose(4409)
	later.expectNothing()
}
