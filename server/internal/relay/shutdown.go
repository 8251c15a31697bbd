package relay

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"wingcue/server/internal/relay/socket"
)

// The drain is paced so that the other nodes do not get every rejoin at once.
// It takes at most drainInterval * maxDrainBatchCount.
const (
	drainInterval      = 50 * time.Millisecond
	minDrainBatchSize  = 100
	maxDrainBatchCount = 80
)

// Shutdown refuses new sockets, closes the open ones with 1012 and waits for
// them to end. When ctx is done, it aborts the rest and returns an error.
func (r *Relay) Shutdown(ctx context.Context) error {
	r.mutex.Lock()
	r.isShuttingDown = true
	sockets := slices.Collect(maps.Keys(r.sockets))
	r.mutex.Unlock()

	cancelAbort := context.AfterFunc(ctx, func() {
		for _, s := range sockets {
			s.Abort()
		}
	})
	closeInBatches(ctx, sockets)
	r.reservations.Wait()
	isComplete := cancelAbort()

	if r.broker != nil {
		r.broker.Close()
	}
	if !isComplete {
		return fmt.Errorf("drain %d sockets: %w", len(sockets), ctx.Err())
	}
	return nil
}

func closeInBatches(ctx context.Context, sockets []*socket.Socket) {
	batchSize := max(minDrainBatchSize, len(sockets)/maxDrainBatchCount+1)
	for index, s := range sockets {
		if index > 0 && index%batchSize == 0 {
			select {
			case <-time.After(drainInterval):
			case <-ctx.Done():
				return
			}
		}
		s.Close(socket.Restarting)
	}
}
