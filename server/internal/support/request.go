package support

import (
	"errors"
	"fmt"
	"net/mail"
	"strings"
	"unicode/utf8"

	"github.com/google/uuid"

	"wingcue/server/api"
)

// The limits of SupportRequest in openapi.yaml, in code points.
const (
	maxMessageLength     = 5000
	maxReplyToLength     = 254
	maxAppVersionLength  = 100
	maxDiagnosticsLength = 65536
)

// ErrInvalidRequest wraps the reason that a request is refused.
var ErrInvalidRequest = errors.New("invalid support request")

// parseRequest returns the row and the diagnostics of a valid request.
func parseRequest(request api.SupportRequest) (record, string, error) {
	id, err := uuid.Parse(request.ID)
	if err != nil {
		return record{}, "", fmt.Errorf("%w: id must be a UUID", ErrInvalidRequest)
	}
	diagnostics := getOptionalText(request.Diagnostics)
	row := record{
		ID:             id.String(),
		Message:        cleanText(request.Message),
		ReplyTo:        cleanText(getOptionalText(request.ReplyTo)),
		AppVersion:     cleanText(request.AppVersion),
		HasDiagnostics: diagnostics != "",
	}
	return row, diagnostics, errors.Join(
		checkLength("message", row.Message, 1, maxMessageLength),
		checkLength("replyTo", row.ReplyTo, 0, maxReplyToLength),
		checkLength("appVersion", row.AppVersion, 0, maxAppVersionLength),
		checkLength("diagnostics", diagnostics, 0, maxDiagnosticsLength),
		checkReplyTo(row.ReplyTo),
	)
}

func getOptionalText(text *string) string {
	if text == nil {
		return ""
	}
	return *text
}

// cleanText removes surrounding space, and NUL, which PostgreSQL cannot store.
func cleanText(text string) string {
	return strings.TrimSpace(strings.ReplaceAll(text, "\x00", ""))
}

func checkLength(fieldName, text string, minimum, maximum int) error {
	if length := utf8.RuneCountInString(text); length < minimum || length > maximum {
		return fmt.Errorf("%w: %s has %d characters, expected %d to %d", ErrInvalidRequest, fieldName, length, minimum, maximum)
	}
	return nil
}

func checkReplyTo(replyTo string) error {
	if _, err := mail.ParseAddress(replyTo); replyTo != "" && err != nil {
		return fmt.Errorf("%w: replyTo must be one mail address", ErrInvalidRequest)
	}
	return nil
}
