package logo_test

import (
	"bytes"
	"image"
	"image/gif"
	"image/jpeg"
	"image/png"
	"io"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"wingcue/server/internal/logo"
	"wingcue/server/internal/testsupport"
)

var (
	uploader    = logo.Uploader{DeviceID: "device", Address: "192.0.2.1"}
	largeQuotas = logo.Quotas{UploadsPerDevice: 100, UploadsPerAddress: 100, TotalBytes: 1 << 30}
)

type fixture struct {
	*logo.Service
	db     *gorm.DB
	bucket testsupport.Bucket
}

func newFixture(t *testing.T, quotas logo.Quotas) fixture {
	db, bucket := testsupport.OpenMigratedDatabase(t), testsupport.CreateBucket(t)
	return fixture{logo.NewService(db, bucket.Store, quotas), db, bucket}
}

func (f fixture) storeContent(t *testing.T, content []byte) string {
	id, err := f.StoreLogo(t.Context(), uploader, content)
	require.NoError(t, err)
	return id
}

func (f fixture) readLogo(t *testing.T, id string) (content []byte, contentType string) {
	file, err := f.OpenLogo(t.Context(), id)
	require.NoError(t, err)
	defer file.Content.Close()
	content, err = io.ReadAll(file.Content)
	require.NoError(t, err)
	require.EqualValues(t, len(content), file.ByteCount)
	return content, file.ContentType
}

func TestPNGKeepsItsTransparency(t *testing.T) {
	f := newFixture(t, largeQuotas)

	content, contentType := f.readLogo(t, f.storeContent(t, testsupport.EncodePNG(t, 4, 2)))

	pixels, err := png.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	assert.Equal(t, "image/png", contentType)
	assert.Equal(t, testsupport.TranslucentRed, pixels.At(0, 0))
}

func TestJPEGLosesItsMetadata(t *testing.T) {
	f := newFixture(t, largeQuotas)
	var photo bytes.Buffer
	require.NoError(t, jpeg.Encode(&photo, image.NewGray(image.Rect(0, 0, 4, 4)), nil))
	exifSegment := []byte("\xff\xe1\x00\x10Exif\x00\x00Location")

	content, contentType := f.readLogo(t, f.storeContent(t, slices.Insert(photo.Bytes(), 2, exifSegment...)))

	assert.Equal(t, "image/jpeg", contentType)
	assert.NotContains(t, string(content), "Location")
}

func TestImageAtTheDimensionLimitIsStored(t *testing.T) {
	f := newFixture(t, largeQuotas)
	assert.Regexp(t, "^[0-9a-f]{32}$", f.storeContent(t, testsupport.EncodePNG(t, logo.MaxSidePixels, 1)))
}

func TestDimensionsAreCheckedBeforeDecoding(t *testing.T) {
	const pngHeaderBytes = 33
	f := newFixture(t, largeQuotas)
	for _, size := range []image.Point{{logo.MaxSidePixels + 1, 1}, {1, logo.MaxSidePixels + 1}} {
		_, err := f.StoreLogo(t.Context(), uploader, testsupport.EncodePNG(t, size.X, size.Y)[:pngHeaderBytes])
		assert.ErrorIs(t, err, logo.ErrImageTooLarge)
	}
}

// encodeProgressiveJPEG returns a valid 8 by 8 image whose scans hold no coefficient.
func encodeProgressiveJPEG(scanCount int) []byte {
	const frameHeader = "\xff\xd8\xff\xc2\x00\x0b\x08\x00\x08\x00\x08\x01\x01\x11\x00"
	const scan = "\xff\xda\x00\x08\x01\x01\x00\x01\x3f\x00\x00"
	huffmanTable := "\xff\xc4\x00\x14\x10\x01" + strings.Repeat("\x00", 16)
	return []byte(frameHeader + huffmanTable + strings.Repeat(scan, scanCount) + "\xff\xd9")
}

func TestProgressiveJPEGIsStored(t *testing.T) {
	assert.NotEmpty(t, newFixture(t, largeQuotas).storeContent(t, encodeProgressiveJPEG(10)))
}

func TestJPEGWithTooManyScansIsRefused(t *testing.T) {
	_, err := newFixture(t, largeQuotas).StoreLogo(t.Context(), uploader, encodeProgressiveJPEG(1000))
	assert.ErrorIs(t, err, logo.ErrUnsupportedImage)
}

func TestOtherContentIsRefused(t *testing.T) {
	f := newFixture(t, largeQuotas)
	var animation bytes.Buffer
	require.NoError(t, gif.Encode(&animation, image.NewGray(image.Rect(0, 0, 4, 4)), nil))
	for name, content := range map[string][]byte{
		"empty":         nil,
		"SVG":           []byte("<svg></svg>"),
		"GIF":           animation.Bytes(),
		"truncated PNG": testsupport.EncodePNG(t, 64, 64)[:50],
	} {
		_, err := f.StoreLogo(t.Context(), uploader, content)
		assert.ErrorIs(t, err, logo.ErrUnsupportedImage, name)
	}
}

func TestFailedUploadLeavesNoRow(t *testing.T) {
	db := testsupport.OpenMigratedDatabase(t)
	service := logo.NewService(db, testsupport.OpenUnreachableStore(t), largeQuotas)

	_, err := service.StoreLogo(t.Context(), uploader, testsupport.EncodePNG(t, 4, 4))

	require.Error(t, err)
	assert.Zero(t, testsupport.CountRows(t, db, "logos"))
}

func TestLogoWithoutItsObjectIsNotFound(t *testing.T) {
	f := newFixture(t, largeQuotas)
	id := f.storeContent(t, testsupport.EncodePNG(t, 4, 4))
	f.bucket.DeleteAllObjects(t)

	_, err := f.OpenLogo(t.Context(), id)

	assert.ErrorIs(t, err, logo.ErrNotFound)
}
