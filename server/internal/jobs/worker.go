package jobs

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"

	"wingcue/server/internal/logo"
	"wingcue/server/internal/support"
)

const (
	concurrency     = 4
	shutdownTimeout = 5 * time.Second
)

// Timing sets how often a Worker polls, retries and runs its periodic tasks.
type Timing struct {
	PollInterval    time.Duration
	FirstRetryDelay time.Duration
	MaxRetryDelay   time.Duration
	// UndeliveredSchedule and ExpirySchedule are cron expressions.
	UndeliveredSchedule string
	ExpirySchedule      string
}

// DefaultTiming is the Timing of a running server.
var DefaultTiming = Timing{
	PollInterval:        time.Second,
	FirstRetryDelay:     10 * time.Second,
	MaxRetryDelay:       15 * time.Minute,
	UndeliveredSchedule: "* * * * *",
	ExpirySchedule:      "0 * * * *",
}

// getRetryDelay doubles FirstRetryDelay for each retry, up to MaxRetryDelay.
func (t Timing) getRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	delay := t.FirstRetryDelay
	for ; retryCount > 0 && delay < t.MaxRetryDelay; retryCount-- {
		delay *= 2
	}
	return min(delay, t.MaxRetryDelay)
}

// Worker handles tasks. Every node's Worker schedules every periodic task, so
// all handlers are idempotent.
type Worker struct {
	Queue      *Queue
	Timing     Timing
	Logger     *slog.Logger
	Registerer prometheus.Registerer
	// Logos and Support are nil when their feature is not configured.
	Logos   *logo.Service
	Support *support.Service
}

type periodicTask struct {
	name     string
	schedule string
	run      func(ctx context.Context, now time.Time) error
}

// Run handles tasks until ctx ends. It starts while Redis is unreachable, and
// recovers when Redis does.
func (w Worker) Run(ctx context.Context) error {
	logger := asynqLogger{w.Logger}
	scheduler := asynq.NewSchedulerFromRedisClient(w.Queue.redis, &asynq.SchedulerOpts{
		// Shutdown logs an error for the shared client, which it rightly leaves open.
		Logger: logger, LogLevel: asynq.FatalLevel,
	})
	mux := asynq.NewServeMux()
	mux.Use(w.newResultRecorder())
	if w.Support != nil {
		mux.HandleFunc(deliverRequestTask, func(ctx context.Context, task *asynq.Task) error {
			return w.Support.DeliverRequest(ctx, string(task.Payload()))
		})
	}
	for _, task := range w.listPeriodicTasks() {
		mux.HandleFunc(task.name, func(ctx context.Context, _ *asynq.Task) error { return task.run(ctx, time.Now()) })
		// The next scheduled run is the retry.
		_, err := scheduler.Register(task.schedule, asynq.NewTask(task.name, nil), asynq.Queue(w.Queue.name), asynq.MaxRetry(0))
		if err != nil {
			return fmt.Errorf("schedule %s: %w", task.name, err)
		}
	}

	server := asynq.NewServerFromRedisClient(w.Queue.redis, asynq.Config{
		Queues:                   map[string]int{w.Queue.name: 1},
		Concurrency:              concurrency,
		TaskCheckInterval:        w.Timing.PollInterval,
		DelayedTaskCheckInterval: w.Timing.PollInterval,
		RetryDelayFunc:           w.Timing.getRetryDelay,
		ShutdownTimeout:          shutdownTimeout,
		Logger:                   logger,
		LogLevel:                 asynq.WarnLevel,
	})
	if err := server.Start(mux); err != nil {
		return err
	}
	defer server.Shutdown()
	if err := scheduler.Start(); err != nil {
		return err
	}
	defer scheduler.Shutdown()

	if w.Support != nil {
		if err := w.enqueueUndelivered(ctx, time.Now()); err != nil {
			w.Logger.Warn("undelivered support requests not enqueued at start", "error", err)
		}
	}
	<-ctx.Done()
	return nil
}

func (w Worker) listPeriodicTasks() []periodicTask {
	var tasks []periodicTask
	if w.Logos != nil {
		tasks = append(tasks, periodicTask{expireLogosTask, w.Timing.ExpirySchedule, w.Logos.DeleteExpired})
	}
	if w.Support != nil {
		tasks = append(tasks,
			periodicTask{expireRequestsTask, w.Timing.ExpirySchedule, w.Support.DeleteExpired},
			periodicTask{enqueueUndeliveredTask, w.Timing.UndeliveredSchedule, w.enqueueUndelivered})
	}
	return tasks
}

// enqueueUndelivered restores the tasks that a crash or a Redis outage lost.
func (w Worker) enqueueUndelivered(ctx context.Context, _ time.Time) error {
	ids, err := w.Support.ListUndeliveredIDs(ctx)
	if err != nil {
		return err
	}
	for _, id := range ids {
		if err := w.Queue.EnqueueDelivery(ctx, id); err != nil {
			return err
		}
	}
	return nil
}

func (w Worker) newResultRecorder() asynq.MiddlewareFunc {
	runCounter := promauto.With(w.Registerer).NewCounterVec(prometheus.CounterOpts{
		Name: "wingcue_job_runs_total",
		Help: "Job runs, by task and result.",
	}, []string{"task", "result"})
	return func(next asynq.Handler) asynq.Handler {
		return asynq.HandlerFunc(func(ctx context.Context, task *asynq.Task) error {
			err := next.ProcessTask(ctx, task)
			result := "success"
			if err != nil {
				result = "failure"
				w.Logger.Warn("job failed", "task", task.Type(), "error", err)
			}
			runCounter.WithLabelValues(task.Type(), result).Inc()
			return err
		})
	}
}
