package app_test

import (
	"bytes"
	"context"
	"log/slog"
	"strings"
	"sync"
	"testing"

	"github.com/alicebob/miniredis/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"wingcue/server/internal/app"
	"wingcue/server/internal/config"
	"wingcue/server/internal/testsupport"
)

// testServer is the whole server, running in the test's process.
type testServer struct {
	settings  config.Config
	listeners app.Listeners
	logs      *logBuffer
	// signalStop has the effect of SIGTERM.
	signalStop  func()
	waitForExit func() error
}

type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(line)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}

// newRelaySettings configures no optional service.
func newRelaySettings(t *testing.T) config.Config {
	settings, err := config.Load(map[string]string{
		"HTTP_ADDR":         "127.0.0.1:0",
		"PUBLIC_URL":        "https://wingcue.example.com",
		"TOKEN_SIGNING_KEY": strings.Repeat("k", 32),
	})
	require.NoError(t, err)
	return settings
}

// newFullSettings configures every service.
func newFullSettings(t *testing.T) (config.Config, *testsupport.Mailbox) {
	settings, mailbox := newRelaySettings(t), testsupport.StartMailbox(t)
	settings.DatabaseURL = testsupport.CreateDatabase(t)
	settings.RedisURL = "redis://" + miniredis.RunT(t).Addr()
	settings.S3 = testsupport.CreateBucket(t).Settings
	settings.Mail = mailbox.Settings
	return settings, mailbox
}

func startServer(t *testing.T, settings config.Config) *testServer {
	listeners, err := app.OpenListeners(settings)
	require.NoError(t, err)
	logs := &logBuffer{}
	logger := slog.New(slog.NewJSONHandler(logs, &slog.HandlerOptions{Level: slog.LevelDebug}))
	ctx, cancel := context.WithCancel(t.Context())
	var group errgroup.Group
	group.Go(func() error { return app.Run(ctx, settings, listeners, logger) })
	t.Cleanup(func() { assert.NoError(t, group.Wait()) })
	return &testServer{settings: settings, listeners: listeners, logs: logs, signalStop: cancel, waitForExit: group.Wait}
}

func startMigratedServer(t *testing.T, settings config.Config) *testServer {
	server := startServer(t, settings)
	server.waitForLog(t, "database migrated")
	return server
}

func (s *testServer) waitForLog(t *testing.T, text string) {
	require.Eventually(t, func() bool { return strings.Contains(s.logs.String(), text) },
		testsupport.WaitTimeout, testsupport.PollInterval)
}

func (s *testServer) getAddress() string {
	return s.listeners.HTTP.Addr().String()
}
