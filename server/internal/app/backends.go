package app

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"wingcue/server/internal/config"
	"wingcue/server/internal/database"
	"wingcue/server/internal/jobs"
	"wingcue/server/internal/logo"
	"wingcue/server/internal/mailer"
	"wingcue/server/internal/objectstore"
	"wingcue/server/internal/support"
)

const (
	jobQueueName = "wingcue"

	dailyLogoUploadsPerDevice  = 20
	dailyLogoUploadsPerAddress = 200
	bytesPerMegabyte           = 1_000_000
)

// backends holds the optional services, and the features that need them. Each
// pointer is nil when its configuration is missing.
type backends struct {
	db         *gorm.DB
	redis      *redis.Client
	queue      *jobs.Queue
	logos      *logo.Service
	support    *support.Service
	isMigrated atomic.Bool
}

// openBackends makes no connection, so an outage cannot prevent the start.
func openBackends(settings config.Config) (*backends, error) {
	b := &backends{}
	if settings.RedisURL != "" {
		options, err := redis.ParseURL(settings.RedisURL)
		if err != nil {
			return nil, err
		}
		options.ContextTimeoutEnabled = true
		b.redis = redis.NewClient(options)
		b.queue = jobs.NewQueue(b.redis, jobQueueName)
	}
	if settings.DatabaseURL == "" {
		return b, nil
	}

	var err error
	if b.db, err = database.Open(settings.DatabaseURL); err != nil {
		return nil, err
	}
	var objects *objectstore.Store
	if settings.S3.Endpoint != "" {
		objects = objectstore.New(settings.S3)
		b.logos = logo.NewService(b.db, objects, logo.Quotas{
			UploadsPerDevice:  dailyLogoUploadsPerDevice,
			UploadsPerAddress: dailyLogoUploadsPerAddress,
			TotalBytes:        settings.LogoStorageLimitMB * bytesPerMegabyte,
		})
	}
	if b.redis != nil && settings.Mail.Host != "" {
		b.support = support.NewService(b.db, objects, mailer.New(settings.Mail))
	}
	return b, nil
}

func (b *backends) hasJobs() bool {
	return b.redis != nil && (b.logos != nil || b.support != nil)
}

// runBackgroundWork migrates the database, then handles jobs until ctx ends.
// Its failure is only logged, because a show runs without it.
func (b *backends) runBackgroundWork(ctx context.Context, logger *slog.Logger, registerer prometheus.Registerer) {
	if b.db == nil || database.MigrateWithRetry(ctx, b.db, logger) != nil {
		return
	}
	b.isMigrated.Store(true)
	logger.Info("database migrated")
	if !b.hasJobs() {
		return
	}
	worker := jobs.Worker{
		Queue: b.queue, Timing: jobs.DefaultTiming, Logger: logger, Registerer: registerer,
		Logos: b.logos, Support: b.support,
	}
	if err := worker.Run(ctx); err != nil {
		logger.Error("jobs did not start", "error", err)
	}
}

func (b *backends) close() error {
	var errs []error
	if b.redis != nil {
		errs = append(errs, b.redis.Close())
	}
	if b.db != nil {
		errs = append(errs, database.Close(b.db))
	}
	return errors.Join(errs...)
}
