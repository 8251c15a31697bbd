// Package database connects to PostgreSQL and migrates its schema.
package database

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"wingcue/server/migrations"
)

const (
	maxConnectionCount  = 10
	connectTimeout      = 5 * time.Second
	migrationRetryDelay = 2 * time.Second
	lockPollSeconds     = 1
	lockAttemptCount    = 60
)

// Open returns a connection pool. It connects on first use, so it succeeds
// while PostgreSQL is unreachable.
func Open(databaseURL string) (*gorm.DB, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return nil, err
	}
	connectionConfig.ConnectTimeout = connectTimeout
	pool := stdlib.OpenDB(*connectionConfig)
	pool.SetMaxOpenConns(maxConnectionCount)
	return gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		DisableAutomaticPing: true,
		// GORM would log a failed statement with its values, which are users' text.
		Logger: logger.Discard,
	})
}

// Close closes the pool of db.
func Close(db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	return pool.Close()
}

// Migrate applies the pending migrations. An advisory lock serializes nodes
// that start together.
func Migrate(ctx context.Context, db *gorm.DB) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(lockPollSeconds, lockAttemptCount))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("migrate database: %w", err)
	}
	return nil
}

// MigrateWithRetry repeats Migrate until it succeeds or ctx ends.
func MigrateWithRetry(ctx context.Context, db *gorm.DB, log *slog.Logger) error {
	for {
		err := Migrate(ctx, db)
		if err == nil || ctx.Err() != nil {
			return err
		}
		log.Warn("database migration failed", "error", err, "retry_delay", migrationRetryDelay.String())
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-time.After(migrationRetryDelay):
		}
	}
}
