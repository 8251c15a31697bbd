package app

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/redis/go-redis/v9"
)

type redisLogger struct {
	logger *slog.Logger
}

// Printf logs at the debug level, because go-redis reports each failed dial and
// its callers report the outage.
func (l redisLogger) Printf(ctx context.Context, format string, arguments ...any) {
	l.logger.DebugContext(ctx, fmt.Sprintf(format, arguments...))
}

// RedirectRedisLogs sends go-redis's process-wide log to logger.
func RedirectRedisLogs(logger *slog.Logger) {
	redis.SetLogger(redisLogger{logger})
}
