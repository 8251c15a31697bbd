package relay

import (
	"os"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wingcue/server/api"
)

func withRedis(t *testing.T, redisURL string) func(*Options, *timeouts) {
	return func(options *Options, _ *timeouts) {
		clientOptions := mustGet(redis.ParseURL(redisURL))
		clientOptions.ContextTimeoutEnabled = true
		options.Redis = redis.NewClient(clientOptions)
		t.Cleanup(func() { _ = options.Redis.Close() })
	}
}

// runOnCluster runs test on four nodes with miniredis, and again with the Redis
// at TEST_REDIS_URL if that is set.
func runOnCluster(t *testing.T, test func(t *testing.T, nodes []*node)) {
	for name, redisURL := range map[string]string{
		"miniredis": "redis://" + miniredis.RunT(t).Addr(),
		"redis":     os.Getenv("TEST_REDIS_URL"),
	} {
		t.Run(name, func(t *testing.T) {
			if redisURL == "" {
				t.Skip("TEST_REDIS_URL is not set")
			}
			nodes := make([]*node, 4)
			for index := range nodes {
				nodes[index] = startNode(t, withRedis(t, redisURL))
			}
			test(t, nodes)
		})
	}
}

func TestStatesReachEveryNodeOnceAndInOrder(t *testing.T) {
	runOnCluster(t, func(_ *testing.T, nodes []*node) {
		s := startStage(nodes[0], nodes[1], nodes[2], nodes[0])
		payloads := []string{"first", "second\n", "third"}

		for _, payload := range payloads {
			s.host.send(buildState(payload))
		}

		for _, p := range []*peer{s.operator, s.display, s.monitor} {
			for _, payload := range payloads {
				p.expect(buildState(payload).with(fromHost).with(s.buildSignature(payload)))
			}
			p.expectNothing()
		}
	})
}

func TestRecipientFiltersHoldAcrossNodes(t *testing.T) {
	runOnCluster(t, func(_ *testing.T, nodes []*node) {
		s := startStage(nodes...)

		s.display.send(presence)
		s.display.send(relayPing.with(message{"recipientId": "host"}))
		s.display.send(snapshotRequest)

		s.host.expectType("presence")
		s.host.expectType("ping")
		s.monitor.expectType("snapshot_request")
	})
}

func TestSessionsStayApartAcrossNodes(t *testing.T) {
	runOnCluster(t, func(_ *testing.T, nodes []*node) {
		s := startStage(nodes...)
		stranger := nodes[0].resume(session{s.code, "other"}, "display", api.RoleController)

		stranger.send(buildState("{}"))
		stranger.expectType("ack")
		s.host.send(snapshotRequest)

		s.display.expectType("snapshot_request")
	})
}

func TestJoinIsAcceptedFromAnotherNode(t *testing.T) {
	runOnCluster(t, func(_ *testing.T, nodes []*node) {
		s := startStage(nodes[0])
		guest, socketID := s.requestJoin(nodes[1], "guest")

		s.host.send(buildAcceptance(socketID))

		guest.expectType("joined")
	})
}

func TestJoinIsDeniedFromAnotherNode(t *testing.T) {
	runOnCluster(t, func(_ *testing.T, nodes []*node) {
		s := startStage(nodes[0])
		guest, socketID := s.requestJoin(nodes[1], "guest")

		s.host.send(buildDenial(socketID, "locked"))

		guest.expect(buildDenial(socketID, "locked"))
		guest.expectClose(4403)
	})
}

func TestDeviceIsDisconnectedFromAnotherNode(t *testing.T) {
	runOnCluster(t, func(_ *testing.T, nodes []*node) {
		s := startStage(nodes...)

		s.host.send(message{"type": "disconnect_device", "recipientId": "display"})

		s.display.expectClose(4410)
		s.host.expect(message{"type": "leave"}.with(fromDisplay))
	})
}

func TestDeviceThatMovesToAnotherNodeKeepsOnlyItsLaterSocket(t *testing.T) {
	runOnCluster(t, func(_ *testing.T, nodes []*node) {
		s := startStage(nodes...)

		later := nodes[0].resume(s.session, "display", api.RoleDisplay)

		s.display.expectClose(1001)
		later.expectNothing()
	})
}

func TestEmptyRoomIsUnsubscribed(t *testing.T) {
	server := miniredis.RunT(t)
	n := startNode(t, withRedis(t, "redis://"+server.Addr()))
	host := n.resume(n.createSession(), "host", api.RoleController)
	require.Len(t, server.PubSubChannels(""), 1)

	require.NoError(t, host.conn.Close())

	assert.Eventually(t, func() bool { return len(server.PubSubChannels("")) == 0 }, waitTimeout, pollInterval)
}

func TestInvalidEventIsDropped(t *testing.T) {
	server := miniredis.RunT(t)
	n := startNode(t, withRedis(t, "redis://"+server.Addr()))
	s := startStage(n)

	server.Publish(server.PubSubChannels("")[0], "node text")

	n.waitForMetric(n.metrics.drops.WithLabelValues(dropInvalidEvent), 1)
	s.host.expectNothing()
}
