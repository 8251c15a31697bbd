package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"time"

	"wingcue/server/internal/config"
	"wingcue/server/internal/relay"
)

const (
	readHeaderTimeout = 10 * time.Second
	// transferTimeout allows the largest logo at about 350 kbit/s.
	transferTimeout = 2 * time.Minute
	idleTimeout     = 2 * time.Minute
	maxHeaderBytes  = 32 << 10
)

// Listeners holds the bound ports. Metrics is nil without METRICS_ADDR.
type Listeners struct {
	HTTP    net.Listener
	Metrics net.Listener
}

// OpenListeners binds the addresses in settings.
func OpenListeners(settings config.Config) (Listeners, error) {
	httpListener, err := net.Listen("tcp", settings.HTTPAddr)
	if err != nil {
		return Listeners{}, fmt.Errorf("HTTP_ADDR: %w", err)
	}
	if settings.MetricsAddr == "" {
		return Listeners{HTTP: httpListener}, nil
	}
	metricsListener, err := net.Listen("tcp", settings.MetricsAddr)
	if err != nil {
		return Listeners{}, errors.Join(fmt.Errorf("METRICS_ADDR: %w", err), httpListener.Close())
	}
	return Listeners{HTTP: httpListener, Metrics: metricsListener}, nil
}

func newHTTPServer(handler http.Handler, logger *slog.Logger) *http.Server {
	return &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
		ErrorLog:          slog.NewLogLogger(logger.Handler(), slog.LevelWarn),
	}
}

func serveUntilClosed(server *http.Server, listener net.Listener) error {
	if err := server.Serve(listener); !errors.Is(err, http.ErrServerClosed) {
		return err
	}
	return nil
}

// drainConnections closes the sockets first, because http.Server.Shutdown
// ignores hijacked connections. What remains when ctx ends is disconnected.
func drainConnections(ctx context.Context, socketRelay *relay.Relay, servers []*http.Server, logger *slog.Logger) {
	errs := []error{socketRelay.Shutdown(ctx)}
	for _, server := range servers {
		errs = append(errs, server.Shutdown(ctx), server.Close())
	}
	if err := errors.Join(errs...); err != nil {
		logger.Warn("connections did not drain", "error", err)
	}
}
