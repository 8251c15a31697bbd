package relay

import (
	"context"
	"net/http"
	"net/http/httptest"
	"testing"
	"testing/cryptotest"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wingcue/server/api"
)

// requestUpgrade sends a request that is not a WebSocket handshake.
func (n *node) requestUpgrade(address string) error {
	recorder := httptest.NewRecorder()
	err := n.Upgrade(recorder, httptest.NewRequest(http.MethodGet, "/", nil), address)
	assert.Empty(n.t, recorder.Body.String())
	return err
}

func TestInvalidHandshakeIsRefused(t *testing.T) {
	assert.ErrorIs(t, startNode(t).requestUpgrade(clientAddress), ErrInvalidHandshake)
}

func TestAnyOriginMayConnect(t *testing.T) {
	conn, _, err := websocket.DefaultDialer.Dial(startNode(t).url, http.Header{"Origin": {"https://other.test"}})
	require.NoError(t, err)
	assert.NoError(t, conn.Close())
}

func TestSocketsAreLimitedPerAddress(t *testing.T) {
	n := startNode(t, func(options *Options, _ *timeouts) { options.MaxSocketsPerAddress = 2 })
	n.connect()
	n.connect()

	assert.ErrorIs(t, n.requestUpgrade(clientAddress), ErrAddressLimit)
	assert.NotErrorIs(t, n.requestUpgrade("192.0.2.2"), ErrAddressLimit)
}

func TestRoomEndsWithItsLastSocket(t *testing.T) {
	n := startNode(t)
	host := n.resume(n.createSession(), "host", api.RoleController)
	n.waitForMetric(n.metrics.rooms, 1)

	require.NoError(t, host.conn.Close())

	n.waitForMetric(n.metrics.rooms, 0)
	n.waitForMetric(n.metrics.sockets, 0)
}

func TestGeneratedCodesUseTheWholeAlphabet(t *testing.T) {
	n := startNode(t)
	characters := map[rune]bool{}
	for range 500 {
		code := n.GenerateCode()
		require.Regexp(t, `^[A-HJ-NP-Z2-9]{6}$`, code)
		for _, character := range code {
			characters[character] = true
		}
	}
	assert.Len(t, characters, 32)
}

func TestGeneratedCodeSkipsALiveRoom(t *testing.T) {
	n := startNode(t)
	cryptotest.SetGlobalRandom(t, 1)
	s := n.createSession()
	n.resume(s, "host", api.RoleController)

	cryptotest.SetGlobalRandom(t, 1)

	assert.NotEqual(t, s.code, n.GenerateCode())
}

func TestShutdownRefusesNewSockets(t *testing.T) {
	n := startNode(t)
	require.NoError(t, n.drain())
	assert.ErrorIs(t, n.requestUpgrade(clientAddress), ErrShuttingDown)
}

func TestShutdownClosesEverySocketInPacedBatches(t *testing.T) {
	n := startNode(t)
	peers := []*peer{n.resume(n.createSession(), "host", api.RoleController)}
	for range minDrainBatchSize {
		peers = append(peers, n.connect())
	}
	n.waitForMetric(n.metrics.sockets, minDrainBatchSize+1)
	startedAt := time.Now()

	result := make(chan error)
	go func() { result <- n.drain() }()

	for _, p := range peers {
		p.expectClose(1012)
	}
	assert.GreaterOrEqual(t, time.Since(startedAt), drainInterval)
	assert.NoError(t, <-result)
}

func TestShutdownAbortsUnresponsiveSocketsAtItsDeadline(t *testing.T) {
	n := startNode(t)
	n.resume(n.createSession(), "host", api.RoleController)
	ctx, cancel := context.WithTimeout(t.Context(), shortTimeout)
	defer cancel()

	assert.ErrorIs(t, n.Shutdown(ctx), context.DeadlineExceeded)
}
