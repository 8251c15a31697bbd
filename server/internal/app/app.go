// Package app assembles the server and runs it. Both entry points call Run.
package app

import (
	"context"
	"errors"
	"log/slog"
	"net"
	"net/http"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promhttp"
	"golang.org/x/sync/errgroup"

	"wingcue/server/internal/auth"
	"wingcue/server/internal/config"
	"wingcue/server/internal/httpapi"
	"wingcue/server/internal/legal"
	"wingcue/server/internal/relay"
	"wingcue/server/internal/website"
)

// shutdownTimeout starts after ShutdownDelay.
const shutdownTimeout = 10 * time.Second

// Run serves on listeners until ctx ends or a listener fails. It then fails the
// readiness check, waits for ShutdownDelay, drains the relay and finishes the
// open requests and jobs.
func Run(ctx context.Context, settings config.Config, listeners Listeners, logger *slog.Logger) (err error) {
	signer, err := auth.NewSigner([]byte(settings.TokenSigningKey))
	if err != nil {
		return err
	}
	backends, err := openBackends(settings)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, backends.close()) }()

	group, ctx := errgroup.WithContext(ctx)
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	socketRelay := relay.New(relay.Options{
		Signer:               signer,
		PublicURL:            settings.PublicURL,
		MaxSocketsPerAddress: settings.MaxSocketsPerAddress,
		Logger:               logger,
		Redis:                backends.redis,
		Registerer:           registry,
	})
	router := httpapi.NewRouter(httpapi.Options{
		Signer:               signer,
		Relay:                socketRelay,
		Logger:               logger,
		Registerer:           registry,
		TrustedProxies:       settings.TrustedProxies,
		MaxSocketsPerAddress: settings.MaxSocketsPerAddress,
		IsShuttingDown:       func() bool { return ctx.Err() != nil },
		IsDatabaseMigrated:   backends.isMigrated.Load,
		Logos:                backends.logos,
		Support:              backends.support,
		Queue:                backends.queue,
	})
	website.RegisterRoutes(router, settings.Website)
	legal.RegisterRoutes(router, legal.Options{Operator: settings.Operator, HasExpiryJobs: backends.hasJobs()})

	var servers []*http.Server
	startServer := func(listener net.Listener, handler http.Handler) {
		server := newHTTPServer(handler, logger)
		servers = append(servers, server)
		group.Go(func() error { return serveUntilClosed(server, listener) })
	}
	startServer(listeners.HTTP, router)
	if listeners.Metrics != nil {
		mux := http.NewServeMux()
		mux.Handle("GET /metrics", promhttp.HandlerFor(registry, promhttp.HandlerOpts{}))
		startServer(listeners.Metrics, mux)
	}
	backgroundStopped := make(chan struct{})
	go func() {
		defer close(backgroundStopped)
		backends.runBackgroundWork(ctx, logger, registry)
	}()
	logger.Info("server started", "address", listeners.HTTP.Addr().String(), "public_url", settings.PublicURL,
		"logos", backends.logos != nil, "support_requests", backends.support != nil, "jobs", backends.hasJobs())

	<-ctx.Done()
	logger.Info("server stopping")
	time.Sleep(settings.ShutdownDelay)
	shutdownCtx, cancel := context.WithTimeout(context.Background(), shutdownTimeout)
	defer cancel()
	drainConnections(shutdownCtx, socketRelay, servers, logger)
	// asynq takes no context, and needs over 40 s to stop on an unresponsive
	// Redis. An abandoned delivery is repeated from its row.
	select {
	case <-backgroundStopped:
	case <-shutdownCtx.Done():
		logger.Warn("jobs did not stop", "timeout", shutdownTimeout.String())
	}
	return group.Wait()
}
