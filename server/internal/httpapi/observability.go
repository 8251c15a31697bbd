package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"strconv"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// newRequestRecorder logs and measures each request by its route pattern. It
// never reads the URL, which can hold a PIN, a display key or a logo id.
func newRequestRecorder(logger *slog.Logger, registerer prometheus.Registerer) echo.MiddlewareFunc {
	durations := promauto.With(registerer).NewHistogramVec(prometheus.HistogramOpts{
		Name: "wingcue_http_request_duration_seconds",
		Help: "Duration of HTTP requests, by route and status.",
	}, []string{"route", "status"})

	return middleware.RequestLoggerWithConfig(middleware.RequestLoggerConfig{
		HandleError:  true,
		LogMethod:    true,
		LogRoutePath: true,
		LogLatency:   true,
		LogError:     true,
		LogValuesFunc: func(c echo.Context, request middleware.RequestLoggerValues) error {
			status := c.Response().Status
			durations.WithLabelValues(request.RoutePath, strconv.Itoa(status)).Observe(request.Latency.Seconds())

			attributes := []any{
				"method", request.Method, "route", request.RoutePath, "status", status,
				"duration_ms", request.Latency.Milliseconds(),
			}
			switch {
			case status >= http.StatusInternalServerError:
				logger.Error("request failed", append(attributes, "error", request.Error)...)
			case status >= http.StatusBadRequest:
				logger.Info("request refused", attributes...)
			default:
				logger.Debug("request served", attributes...)
			}
			return nil
		},
	})
}

func attachStack(_ echo.Context, panicError error, stack []byte) error {
	return fmt.Errorf("panic: %w\n%s", panicError, stack)
}
