package httpapi

import (
	"context"
	"errors"
	"net/http"
	"regexp"
	"strconv"
	"time"

	"github.com/labstack/echo/v4"

	"wingcue/server/api"
	"wingcue/server/internal/logo"
	"wingcue/server/internal/problem"
)

const (
	// logoCacheControl is short for an immutable file, because only a fetch that
	// reaches the server postpones the logo's expiry.
	logoCacheControl = "private, max-age=86400, immutable"
	// maxConcurrentUploads bounds the bodies in memory, which the relay shares.
	maxConcurrentUploads = 32
)

var (
	logoIDPattern       = regexp.MustCompile(`^[0-9a-f]{32}$`)
	errLogosUnavailable = problem.ServiceUnavailable.WithDetail("Logo storage is unreachable or not configured.")
	errTooManyUploads   = problem.ServiceUnavailable.WithDetail("This node is receiving too many logos at once.")
)

func (h handlers) uploadLogo(c echo.Context) error {
	membership, err := verifyBearerToken(c, h.Signer.VerifySessionToken)
	if err != nil {
		return err
	}
	if membership.Role != api.RoleController {
		return problem.Forbidden.WithDetail("Only a controller can upload a logo.")
	}
	if h.Logos == nil || !h.IsDatabaseMigrated() {
		return errLogosUnavailable
	}
	if !h.uploadSlots.TryAcquire(1) {
		return errTooManyUploads
	}
	defer h.uploadSlots.Release(1)
	content, err := readBody(c, logo.MaxUploadBytes)
	if err != nil {
		return err
	}

	ctx, cancel := context.WithTimeout(c.Request().Context(), storageTimeout)
	defer cancel()
	id, err := h.Logos.StoreLogo(ctx, logo.Uploader{DeviceID: membership.DeviceID, Address: getClientAddress(c)}, content)
	if err != nil {
		return classifyLogoError(err)
	}
	return c.JSON(http.StatusCreated, api.LogoResponse{ID: id})
}

func (h handlers) getLogo(c echo.Context) error {
	id := c.Param("logoId")
	if !logoIDPattern.MatchString(id) {
		return problem.NotFound
	}
	if h.Logos == nil || !h.IsDatabaseMigrated() {
		return errLogosUnavailable
	}

	// The timeout covers the lookup only: a slow client may need longer to read.
	ctx, cancel := context.WithCancel(c.Request().Context())
	defer cancel()
	lookupTimer := time.AfterFunc(storageTimeout, cancel)
	file, err := h.Logos.OpenLogo(ctx, id)
	lookupTimer.Stop()
	if err != nil {
		return classifyLogoError(err)
	}
	defer file.Content.Close()

	header := c.Response().Header()
	header.Set(echo.HeaderCacheControl, logoCacheControl)
	header.Set(echo.HeaderContentLength, strconv.FormatInt(file.ByteCount, 10))
	return c.Stream(http.StatusOK, file.ContentType, file.Content)
}

func classifyLogoError(err error) problem.Problem {
	switch {
	case errors.Is(err, logo.ErrNotFound):
		return problem.NotFound
	case errors.Is(err, logo.ErrUnsupportedImage):
		return problem.UnsupportedImage
	case errors.Is(err, logo.ErrImageTooLarge):
		return problem.ImageTooLarge.WithDetail(err.Error())
	case errors.Is(err, logo.ErrQuotaExceeded):
		return problem.QuotaExceeded.WithDetail(err.Error())
	default:
		return errLogosUnavailable.WithCause(err)
	}
}
