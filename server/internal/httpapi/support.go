package httpapi

import (
	"context"
	"errors"
	"net/http"

	"github.com/labstack/echo/v4"

	"wingcue/server/api"
	"wingcue/server/internal/problem"
	"wingcue/server/internal/support"
)

// maxSupportRequestBytes fits the longest fields at 6 bytes a character in JSON.
const maxSupportRequestBytes = 512 << 10

var errSupportUnavailable = problem.ServiceUnavailable.WithDetail("Support request storage is unreachable or not configured.")

func (h handlers) createSupportRequest(c echo.Context) error {
	if _, err := verifyBearerToken(c, h.Signer.VerifyDeviceToken); err != nil {
		return err
	}
	if h.Support == nil || !h.IsDatabaseMigrated() {
		return errSupportUnavailable
	}
	request, err := decodeJSONBody[api.SupportRequest](c, maxSupportRequestBytes)
	if err != nil {
		return err
	}

	ctx, cancel := context.WithTimeout(c.Request().Context(), storageTimeout)
	defer cancel()
	id, err := h.Support.StoreRequest(ctx, request)
	if errors.Is(err, support.ErrInvalidRequest) {
		return problem.InvalidRequest.WithDetail(err.Error())
	}
	if err != nil {
		return errSupportUnavailable.WithCause(err)
	}
	if err := h.Queue.EnqueueDelivery(ctx, id); err != nil {
		h.Logger.Warn("support request stored but not enqueued; the periodic job will enqueue it", "error", err)
	}
	return c.NoContent(http.StatusAccepted)
}
