package jobs

import (
	"log/slog"
	"math"
	"os"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/hibiken/asynq"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/redis/go-redis/v9"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"wingcue/server/internal/logo"
	"wingcue/server/internal/mailer"
	"wingcue/server/internal/support"
	"wingcue/server/internal/testsupport"
)

const (
	everySecond = "@every 1s"
	everyDay    = "@every 24h"
)

type fixture struct {
	worker     Worker
	db         *gorm.DB
	mailbox    *testsupport.Mailbox
	redisProxy *testsupport.Proxy
}

// newFixture uses a queue of its own on TEST_REDIS_URL, or else miniredis.
func newFixture(t *testing.T) *fixture {
	redisURL := os.Getenv("TEST_REDIS_URL")
	if redisURL == "" {
		redisURL = "redis://" + miniredis.RunT(t).Addr()
	}
	options, err := redis.ParseURL(redisURL)
	require.NoError(t, err)
	proxy := testsupport.StartOfflineProxy(t, options.Addr)
	proxy.IsOnline.Store(true)
	options.Addr = proxy.Address
	client := redis.NewClient(options)
	queue := NewQueue(client, testsupport.GenerateName())
	t.Cleanup(func() {
		// It fails for a queue that never held a task.
		_ = asynq.NewInspectorFromRedisClient(client).DeleteQueue(queue.name, true)
		require.NoError(t, client.Close())
	})

	db, bucket, mailbox := testsupport.OpenMigratedDatabase(t), testsupport.CreateBucket(t), testsupport.StartMailbox(t)
	return &fixture{db: db, mailbox: mailbox, redisProxy: proxy, worker: Worker{
		Queue: queue,
		Timing: Timing{
			PollInterval: 50 * time.Millisecond, FirstRetryDelay: time.Millisecond, MaxRetryDelay: time.Millisecond,
			UndeliveredSchedule: everyDay, ExpirySchedule: everyDay,
		},
		Logger:  slog.New(slog.DiscardHandler),
		Logos:   logo.NewService(db, bucket.Store, logo.Quotas{UploadsPerDevice: 1, UploadsPerAddress: 1, TotalBytes: 1 << 20}),
		Support: support.NewService(db, bucket.Store, mailer.New(mailbox.Settings)),
	}}
}

func (f *fixture) startWorker(t *testing.T) {
	worker := f.worker
	worker.Registerer = prometheus.NewRegistry()
	var group errgroup.Group
	group.Go(func() error { return worker.Run(t.Context()) })
	t.Cleanup(func() { assert.NoError(t, group.Wait()) })
}

func (f *fixture) storeRequest(t *testing.T) string {
	id, err := f.worker.Support.StoreRequest(t.Context(), testsupport.NewSupportRequest())
	require.NoError(t, err)
	return id
}

func waitUntil(t *testing.T, condition func() bool) {
	require.Eventually(t, condition, testsupport.WaitTimeout, testsupport.PollInterval)
}

func TestRetryDelayDoublesUpToItsMaximum(t *testing.T) {
	for retryCount, expectedDelay := range map[int]time.Duration{
		0: 10 * time.Second, 1: 20 * time.Second, 6: 640 * time.Second, 7: 15 * time.Minute, math.MaxInt32: 15 * time.Minute,
	} {
		assert.Equal(t, expectedDelay, DefaultTiming.getRetryDelay(retryCount, nil, nil))
	}
}

func TestRepeatedEnqueueMakesOneTask(t *testing.T) {
	queue := newFixture(t).worker.Queue

	require.NoError(t, queue.EnqueueDelivery(t.Context(), "request"))
	require.NoError(t, queue.EnqueueDelivery(t.Context(), "request"))

	tasks, err := asynq.NewInspectorFromRedisClient(queue.redis).ListPendingTasks(queue.name)
	require.NoError(t, err)
	assert.Len(t, tasks, 1)
}

func TestRequestWithoutATaskIsDeliveredAtStart(t *testing.T) {
	f := newFixture(t)
	id := f.storeRequest(t)

	f.startWorker(t)

	assert.Contains(t, f.mailbox.WaitForMail(t).Header.Get("Subject"), id)
}

func TestDeliveryIsRetriedUntilSMTPRecovers(t *testing.T) {
	f := newFixture(t)
	f.mailbox.IsRefusing.Store(true)
	id := f.storeRequest(t)
	f.startWorker(t)
	waitUntil(t, func() bool { return f.mailbox.RefusalCount.Load() >= 2 })

	f.mailbox.IsRefusing.Store(false)

	assert.Contains(t, f.mailbox.WaitForMail(t).Header.Get("Subject"), id)
}

func TestRequestIsDeliveredAfterARedisOutage(t *testing.T) {
	f := newFixture(t)
	f.worker.Timing.UndeliveredSchedule = everySecond
	f.redisProxy.IsOnline.Store(false)
	f.startWorker(t)
	id := f.storeRequest(t)
	require.Error(t, f.worker.Queue.EnqueueDelivery(t.Context(), id))

	f.redisProxy.IsOnline.Store(true)

	assert.Contains(t, f.mailbox.WaitForMail(t).Header.Get("Subject"), id)
}

func TestTwoNodesMailEachRequestOnce(t *testing.T) {
	const requestCount = 10
	f := newFixture(t)
	for range requestCount {
		f.storeRequest(t)
	}

	f.startWorker(t)
	f.startWorker(t)

	waitUntil(t, func() bool {
		ids, err := f.worker.Support.ListUndeliveredIDs(t.Context())
		return err == nil && len(ids) == 0
	})
	assert.Len(t, f.mailbox.ListMails(), requestCount)
}

func TestPeriodicJobDeletesExpiredLogos(t *testing.T) {
	f := newFixture(t)
	f.worker.Timing.ExpirySchedule = everySecond
	_, err := f.worker.Logos.StoreLogo(t.Context(), logo.Uploader{}, testsupport.EncodePNG(t, 4, 4))
	require.NoError(t, err)
	require.NoError(t, f.db.Exec("UPDATE logos SET last_fetched_at = now() - interval '1 year'").Error)

	f.startWorker(t)

	waitUntil(t, func() bool { return testsupport.CountRows(t, f.db, "logos") == 0 })
}

func TestPeriodicJobDeletesExpiredRequests(t *testing.T) {
	f := newFixture(t)
	f.worker.Timing.ExpirySchedule = everySecond
	f.storeRequest(t)
	require.NoError(t, f.db.Exec("UPDATE support_requests SET created_at = now() - interval '1 year'").Error)

	f.startWorker(t)

	waitUntil(t, func() bool { return testsupport.CountRows(t, f.db, "support_requests") == 0 })
}
