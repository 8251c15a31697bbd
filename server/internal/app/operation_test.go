package app_test

import (
	"net"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wingcue/server/api"
	"wingcue/server/internal/config"
	"wingcue/server/internal/testsupport"
)

func newOutageSettings(t *testing.T) config.Config {
	settings, _ := newFullSettings(t)
	address := testsupport.GetUnreachableAddress(t)
	settings.DatabaseURL = "postgres://" + address + "/wingcue"
	settings.RedisURL = "redis://" + address
	settings.S3.Endpoint = "http://" + address
	return settings
}

func TestNodeIsReadyAndRelaysDuringAnOutage(t *testing.T) {
	server := startServer(t, newOutageSettings(t))

	server.joinNewSession(t)

	assert.Equal(t, http.StatusOK, server.get(t, "/healthz").status)
	assert.Equal(t, http.StatusOK, server.get(t, "/readyz").status)
}

func TestStoredFeaturesAreUnavailableWithoutTheirServices(t *testing.T) {
	for name, settings := range map[string]config.Config{"not configured": newRelaySettings(t), "unreachable": newOutageSettings(t)} {
		t.Run(name, func(t *testing.T) {
			server := startServer(t, settings)
			for _, received := range []response{
				server.uploadLogo(t, testsupport.EncodePNG(t, 4, 4)),
				server.get(t, "/v1/logos/"+strings.Repeat("0", 32)),
				server.submitSupportRequest(t, testsupport.NewSupportRequest()),
			} {
				assertProblem(t, received, http.StatusServiceUnavailable, api.ProblemCodeServiceUnavailable)
			}
		})
	}
}

func TestS3OutageLeavesSupportRequestsAvailable(t *testing.T) {
	settings, _ := newFullSettings(t)
	settings.S3.Endpoint = "http://" + testsupport.GetUnreachableAddress(t)
	server := startMigratedServer(t, settings)

	assert.Equal(t, http.StatusServiceUnavailable, server.uploadLogo(t, testsupport.EncodePNG(t, 4, 4)).status)
	assert.Equal(t, http.StatusAccepted, server.submitSupportRequest(t, testsupport.NewSupportRequest()).status)
}

func TestDatabaseThatAppearsLaterIsMigrated(t *testing.T) {
	settings := newRelaySettings(t)
	settings.S3 = testsupport.CreateBucket(t).Settings
	databaseURL, createDatabase := testsupport.ReserveDatabase(t)
	settings.DatabaseURL = databaseURL
	server := startServer(t, settings)
	server.waitForLog(t, "database migration failed")

	createDatabase()

	server.waitForLog(t, "database migrated")
	assert.Equal(t, http.StatusCreated, server.uploadLogo(t, testsupport.EncodePNG(t, 4, 4)).status)
}

func TestReadinessFailsDuringTheShutdownDelay(t *testing.T) {
	settings := newRelaySettings(t)
	settings.ShutdownDelay = 5 * time.Second
	server := startServer(t, settings)

	server.signalStop()

	assertProblem(t, server.get(t, "/readyz"), http.StatusServiceUnavailable, api.ProblemCodeServiceUnavailable)
}

func TestShutdownClosesSocketsWithTheRestartCode(t *testing.T) {
	server := startServer(t, newRelaySettings(t))
	socket, _ := server.joinNewSession(t)

	server.signalStop()

	_, _, err := socket.ReadMessage()
	assert.True(t, websocket.IsCloseError(err, websocket.CloseServiceRestart), err)
}

func TestShutdownAbandonsJobsOnAnUnresponsiveRedis(t *testing.T) {
	// The kernel completes the connections to a listener that never accepts one.
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	settings, _ := newFullSettings(t)
	settings.RedisURL = "redis://" + listener.Addr().String() + "?read_timeout=8s"
	server := startMigratedServer(t, settings)

	server.signalStop()

	server.waitForLog(t, "jobs did not stop")
	assert.NoError(t, server.waitForExit())
}

func TestMetricsAreOnlyOnTheirOwnListener(t *testing.T) {
	settings := newRelaySettings(t)
	settings.MetricsAddr = "127.0.0.1:0"
	server := startServer(t, settings)
	server.joinNewSession(t)
	publicRequest := server.newRequest(t, http.MethodGet, "/metrics", "", nil)
	metricsRequest, err := http.NewRequest(http.MethodGet, "http://"+server.listeners.Metrics.Addr().String()+"/metrics", nil)
	require.NoError(t, err)

	assert.Equal(t, http.StatusNotFound, sendUncheckedRequest(t, publicRequest).status)
	assert.Contains(t, string(sendUncheckedRequest(t, metricsRequest).body),
		`wingcue_http_request_duration_seconds_count{route="/v1/sessions",status="201"} 1`)
}
