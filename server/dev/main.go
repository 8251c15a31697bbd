// Command dev runs the server for development: on a real PostgreSQL, with a
// fixed signing key and in-process stand-ins for Redis, S3 and SMTP.
package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"

	"wingcue/server/internal/app"
	"wingcue/server/internal/config"
)

var defaultVariables = map[string]string{
	"TOKEN_SIGNING_KEY": "public-development-key-never-for-production",
	"DATABASE_URL":      "postgres:///wingcue_dev",
	"WEB_DIR":           "../web/dist",
	// Replaced with the LAN address once the port is bound.
	"PUBLIC_URL": "http://localhost",
}

func main() {
	if err := runDevServer(); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runDevServer() error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	environment := env.ToMap(os.Environ())
	for name, value := range defaultVariables {
		if environment[name] == "" {
			environment[name] = value
		}
	}
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))

	if err := prepareDatabase(ctx, settings.DatabaseURL); err != nil {
		return fmt.Errorf("cannot use PostgreSQL: %w\n"+
			"Start PostgreSQL, or name a role that may create databases, for example:\n"+
			"  DATABASE_URL=postgres://user:password@localhost:5432/wingcue_dev", err)
	}
	stopStandIns, err := startStandIns(&settings, logger)
	if err != nil {
		return err
	}
	defer stopStandIns()

	listeners, err := app.OpenListeners(settings)
	if err != nil {
		return err
	}
	if os.Getenv("PUBLIC_URL") == "" {
		if settings.PublicURL, err = findPublicURL(listeners.HTTP); err != nil {
			return err
		}
	}
	app.RedirectRedisLogs(logger)
	return app.Run(ctx, settings, listeners, logger)
}
