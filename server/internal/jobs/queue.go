// Package jobs runs mail delivery and expiry as asynq tasks on Redis.
package jobs

import (
	"context"
	"errors"
	"math"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	deliverRequestTask     = "support:deliver"
	enqueueUndeliveredTask = "support:enqueue_undelivered"
	expireRequestsTask     = "support:expire"
	expireLogosTask        = "logo:expire"

	enqueueTimeout  = time.Second
	deliveryTimeout = 2 * time.Minute
)

// Queue enqueues tasks for the Worker of any node.
type Queue struct {
	name   string
	redis  *redis.Client
	client *asynq.Client
}

// NewQueue returns the Queue with name on redisClient, which the caller closes.
func NewQueue(redisClient *redis.Client, name string) *Queue {
	return &Queue{name: name, redis: redisClient, client: asynq.NewClientFromRedisClient(redisClient)}
}

// EnqueueDelivery ensures that one delivery task exists for requestID.
func (q *Queue) EnqueueDelivery(ctx context.Context, requestID string) error {
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	// Retries never run out, because an archived task would keep its TaskID and
	// block the next one. They end when the request expires.
	_, err := q.client.EnqueueContext(ctx, asynq.NewTask(deliverRequestTask, []byte(requestID)),
		asynq.Queue(q.name), asynq.TaskID(requestID), asynq.MaxRetry(math.MaxInt32), asynq.Timeout(deliveryTimeout))
	if errors.Is(err, asynq.ErrTaskIDConflict) {
		return nil
	}
	return err
}
