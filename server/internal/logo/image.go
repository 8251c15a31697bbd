package logo

import (
	"bytes"
	"errors"
	"fmt"
	"image"
	"image/jpeg"
	"image/png"
)

const (
	// MaxUploadBytes is the limit on an uploaded file.
	MaxUploadBytes = 5 << 20
	// MaxSidePixels is the limit on an image's width and on its height.
	MaxSidePixels = 4096

	// maxJPEGScanCount bounds decoding time: each scan of a progressive JPEG is a
	// pass over all pixels, and can be 42 bytes long. Encoders write about 10.
	maxJPEGScanCount = 128
	jpegScanMarker   = "\xff\xda"
	jpegQuality      = 90
)

var (
	// ErrUnsupportedImage means that the content is not a complete PNG or JPEG.
	ErrUnsupportedImage = errors.New("content is not a valid PNG or JPEG image")
	// ErrImageTooLarge means that a side is longer than MaxSidePixels.
	ErrImageTooLarge = fmt.Errorf("image is larger than %d by %d pixels", MaxSidePixels, MaxSidePixels)
)

// checkImage decodes no pixel, since a small file can take gigabytes or minutes
// to decode.
func checkImage(content []byte) error {
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || (format != "png" && format != "jpeg") || header.Width == 0 || header.Height == 0 {
		return ErrUnsupportedImage
	}
	if header.Width > MaxSidePixels || header.Height > MaxSidePixels {
		return fmt.Errorf("%w: it is %d by %d", ErrImageTooLarge, header.Width, header.Height)
	}
	if format == "jpeg" && bytes.Count(content, []byte(jpegScanMarker)) > maxJPEGScanCount {
		return fmt.Errorf("%w: it has more than %d scans", ErrUnsupportedImage, maxJPEGScanCount)
	}
	return nil
}

// reencodeImage keeps the pixels and the format of content, and no metadata.
func reencodeImage(content []byte) (encoded []byte, contentType string, err error) {
	pixels, format, err := image.Decode(bytes.NewReader(content))
	if err != nil {
		return nil, "", ErrUnsupportedImage
	}
	var buffer bytes.Buffer
	if format == "png" {
		err = png.Encode(&buffer, pixels)
	} else {
		err = jpeg.Encode(&buffer, pixels, &jpeg.Options{Quality: jpegQuality})
	}
	return buffer.Bytes(), "image/" + format, err
}
