package testsupport

import (
	"bytes"
	"image"
	"image/color"
	"image/png"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wingcue/server/api"
)

// TranslucentRed is the top left pixel of EncodePNG's image.
var TranslucentRed = color.NRGBA{R: 255, A: 128}

// EncodePNG returns an image that is transparent but for one pixel.
func EncodePNG(t *testing.T, width, height int) []byte {
	pixels := image.NewNRGBA(image.Rect(0, 0, width, height))
	pixels.Set(0, 0, TranslucentRed)
	var buffer bytes.Buffer
	require.NoError(t, png.Encode(&buffer, pixels))
	return buffer.Bytes()
}

// NewSupportRequest returns a valid request with a new id and no optional field.
func NewSupportRequest() api.SupportRequest {
	return api.SupportRequest{ID: uuid.NewString(), Message: "The display froze.", AppVersion: "1.0.0"}
}
