package relay

import (
	"testing"
	"time"

	"wingcue/server/api"
	"wingcue/server/internal/relay/socket"
)

func TestSocketWithoutAJoinTimesOut(t *testing.T) {
	n := startNode(t, func(_ *Options, limits *timeouts) { limits.join = shortTimeout })
	n.connect().expectClose(4408)
}

func TestUnansweredJoinTimesOut(t *testing.T) {
	n := startNode(t, func(_ *Options, limits *timeouts) { limits.joinResponse = shortTimeout })
	n.connect(n.createSession().buildFirstJoin("guest")).expectClose(4408)
}

func TestSilentSocketTimesOut(t *testing.T) {
	n := startNode(t, func(_ *Options, limits *timeouts) { limits.silence = shortTimeout })
	n.resume(n.createSession(), "host", api.RoleController).expectClose(1001)
}

func TestFramesPostponeTheSilenceTimeout(t *testing.T) {
	const silenceTimeout = 2 * time.Second
	n := startNode(t, func(_ *Options, limits *timeouts) { limits.silence = silenceTimeout })
	host := n.resume(n.createSession(), "host", api.RoleController)

	for startedAt := time.Now(); time.Since(startedAt) < silenceTimeout+4*shortTimeout; time.Sleep(shortTimeout) {
		host.expectNothing()
	}
}

func TestClientThatIgnoresTheCloseFrameIsReleased(t *testing.T) {
	n := startNode(t, func(_ *Options, limits *timeouts) { limits.close = shortTimeout })

	n.connect().sendText("text")

	n.waitForMetric(n.metrics.closes.WithLabelValues(socket.InvalidFrame.Name), 1)
}
