// Package httpapi serves the HTTP operations of openapi.yaml.
package httpapi

import (
	"log/slog"
	"net/http"
	"strings"
	"time"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"
	"github.com/prometheus/client_golang/prometheus"
	"golang.org/x/sync/semaphore"

	"wingcue/server/internal/auth"
	"wingcue/server/internal/config"
	"wingcue/server/internal/jobs"
	"wingcue/server/internal/logo"
	"wingcue/server/internal/problem"
	"wingcue/server/internal/relay"
	"wingcue/server/internal/support"
)

const (
	// A venue is one address, and all its devices can connect at once, each with
	// a token, a socket, a logo and a retry.
	requestsPerSocket = 4
	venueRefillPeriod = 30 * time.Second

	uploadBurst         = 120
	uploadRefillPeriod  = 10 * time.Minute
	supportBurst        = 30
	supportRefillPeriod = time.Hour

	// storageTimeout bounds a request's use of PostgreSQL and S3.
	storageTimeout  = 20 * time.Second
	preflightMaxAge = 24 * time.Hour
)

// Options holds what the handlers use.
type Options struct {
	Signer               *auth.Signer
	Relay                *relay.Relay
	Logger               *slog.Logger
	Registerer           prometheus.Registerer
	TrustedProxies       []config.TrustedProxy
	MaxSocketsPerAddress int
	IsShuttingDown       func() bool
	IsDatabaseMigrated   func() bool
	// Logos and Support are nil when their feature is not configured.
	Logos   *logo.Service
	Support *support.Service
	// Queue is required with Support.
	Queue *jobs.Queue
}

type handlers struct {
	Options
	uploadSlots *semaphore.Weighted
}

// NewRouter returns the API's routes. Routes that are added to it later share
// its logs, metrics and error responses.
func NewRouter(options Options) *echo.Echo {
	router := echo.New()
	router.HTTPErrorHandler = problem.WriteResponse
	router.IPExtractor = newAddressExtractor(options.TrustedProxies)
	router.Use(
		newRequestRecorder(options.Logger, options.Registerer),
		middleware.RecoverWithConfig(middleware.RecoverConfig{DisableErrorHandler: true, DisableStackAll: true, LogErrorFunc: attachStack}),
		middleware.SecureWithConfig(middleware.SecureConfig{ContentTypeNosniff: "nosniff", ReferrerPolicy: "no-referrer"}),
		middleware.CORSWithConfig(middleware.CORSConfig{
			Skipper:      isSameOriginOnly,
			AllowOrigins: []string{"*"},
			AllowMethods: []string{http.MethodGet, http.MethodPost},
			AllowHeaders: []string{echo.HeaderAuthorization, echo.HeaderContentType},
			MaxAge:       int(preflightMaxAge.Seconds()),
		}),
	)

	h := handlers{Options: options, uploadSlots: semaphore.NewWeighted(maxConcurrentUploads)}
	venueLimit := newRateLimiter(options.MaxSocketsPerAddress*requestsPerSocket, venueRefillPeriod)
	router.GET("/healthz", h.getHealth)
	router.GET("/readyz", h.getReadiness)
	router.POST("/v1/tokens", h.createDeviceToken, venueLimit)
	router.POST("/v1/sessions", h.createSession, venueLimit)
	router.GET("/v1/socket", h.openSocket, venueLimit)
	router.POST("/v1/logos", h.uploadLogo, newRateLimiter(uploadBurst, uploadRefillPeriod))
	router.GET("/v1/logos/:logoId", h.getLogo, venueLimit)
	router.POST("/v1/support-requests", h.createSupportRequest, newRateLimiter(supportBurst, supportRefillPeriod))
	return router
}

// isSameOriginOnly is false for the API, whose only credential is a bearer
// token, and for the public legal pages.
func isSameOriginOnly(c echo.Context) bool {
	path := c.Request().URL.Path
	return !strings.HasPrefix(path, "/v1/") && !strings.HasPrefix(path, "/legal/")
}

func (h handlers) getHealth(c echo.Context) error {
	return c.NoContent(http.StatusOK)
}

// getReadiness ignores PostgreSQL, Redis, S3 and SMTP: a show runs without them.
func (h handlers) getReadiness(c echo.Context) error {
	if h.IsShuttingDown() {
		return errShuttingDown
	}
	return c.NoContent(http.StatusOK)
}
