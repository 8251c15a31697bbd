package website

import (
	"mime"
	"net/http"
	"os"
	"path/filepath"
	"strconv"
	"strings"
	"time"

	"github.com/labstack/echo/v4"

	"wingcue/server/internal/problem"
)

// precompressedEncodings is in order of preference.
var precompressedEncodings = []struct{ name, extension string }{{"br", ".br"}, {"gzip", ".gz"}}

func (s site) getAsset(c echo.Context) error {
	if s.Directory == "" {
		return problem.NotFound
	}
	name := c.Param("name")
	file, encoding, err := s.openAsset(name, c.Request().Header.Get(echo.HeaderAcceptEncoding))
	if err != nil {
		return problem.NotFound
	}
	defer file.Close()
	if info, err := file.Stat(); err != nil || info.IsDir() {
		return problem.NotFound
	}

	header := c.Response().Header()
	// The name of an asset holds the hash of its content.
	header.Set(echo.HeaderCacheControl, "public, max-age=31536000, immutable")
	header.Set(echo.HeaderVary, echo.HeaderAcceptEncoding)
	if encoding != "" {
		header.Set(echo.HeaderContentEncoding, encoding)
	}
	http.ServeContent(c.Response(), c.Request(), name, time.Time{}, file)
	return nil
}

// openAsset returns the best variant of name that the client accepts.
func (s site) openAsset(name, acceptEncoding string) (file *os.File, encoding string, err error) {
	directory := filepath.Join(s.Directory, "assets")
	// Without a known extension the type is detected from uncompressed content.
	if mime.TypeByExtension(filepath.Ext(name)) != "" {
		for _, candidate := range precompressedEncodings {
			if !acceptsEncoding(acceptEncoding, candidate.name) {
				continue
			}
			if file, err := os.OpenInRoot(directory, name+candidate.extension); err == nil {
				return file, candidate.name, nil
			}
		}
	}
	file, err = os.OpenInRoot(directory, name)
	return file, "", err
}

func acceptsEncoding(acceptEncoding, encoding string) bool {
	for entry := range strings.SplitSeq(strings.ReplaceAll(acceptEncoding, " ", ""), ",") {
		name, quality, hasQuality := strings.Cut(entry, ";q=")
		if name == encoding {
			weight, _ := strconv.ParseFloat(quality, 64)
			return !hasQuality || weight > 0
		}
	}
	return false
}
