package website

import (
	"net/http"

	"github.com/labstack/echo/v4"

	"wingcue/server/internal/problem"
)

func (s site) getAppleAssociation(c echo.Context) error {
	if s.AppleAppID == "" {
		return problem.NotFound
	}
	return c.JSON(http.StatusOK, echo.Map{
		"applinks": echo.Map{
			"details": []echo.Map{{
				"appIDs":     []string{s.AppleAppID},
				"components": []echo.Map{{"/": joinPath}},
			}},
		},
	})
}

// getAndroidAssetLinks names no path: the app's intent filter limits it to joinPath.
func (s site) getAndroidAssetLinks(c echo.Context) error {
	if s.AndroidPackageName == "" {
		return problem.NotFound
	}
	return c.JSON(http.StatusOK, []echo.Map{{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target": echo.Map{
			"namespace":                "android_app",
			"package_name":             s.AndroidPackageName,
			"sha256_cert_fingerprints": s.AndroidCertFingerprints,
		},
	}})
}
