package logo_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wingcue/server/internal/logo"
	"wingcue/server/internal/testsupport"
)

func TestQuotasAfterOneUpload(t *testing.T) {
	content := testsupport.EncodePNG(t, 4, 4)
	deviceQuota, addressQuota, totalQuota := largeQuotas, largeQuotas, largeQuotas
	deviceQuota.UploadsPerDevice = 1
	addressQuota.UploadsPerAddress = 1
	totalQuota.TotalBytes = int64(len(content))
	sameDevice := logo.Uploader{DeviceID: uploader.DeviceID, Address: "192.0.2.2"}
	sameAddress := logo.Uploader{DeviceID: "other", Address: uploader.Address}
	unrelated := logo.Uploader{DeviceID: "other", Address: "192.0.2.2"}

	for name, testCase := range map[string]struct {
		quotas        logo.Quotas
		nextUploader  logo.Uploader
		expectedError error
	}{
		"device quota refuses that device":     {deviceQuota, sameDevice, logo.ErrQuotaExceeded},
		"device quota admits another device":   {deviceQuota, sameAddress, nil},
		"address quota refuses that address":   {addressQuota, sameAddress, logo.ErrQuotaExceeded},
		"address quota admits another address": {addressQuota, sameDevice, nil},
		"total quota refuses any uploader":     {totalQuota, unrelated, logo.ErrQuotaExceeded},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t, testCase.quotas)
			f.storeContent(t, content)

			_, err := f.StoreLogo(t.Context(), testCase.nextUploader, content)

			assert.ErrorIs(t, err, testCase.expectedError)
		})
	}
}

func TestUploadStopsCountingAfterTheQuotaPeriod(t *testing.T) {
	f := newFixture(t, logo.Quotas{UploadsPerDevice: 1, UploadsPerAddress: 1, TotalBytes: 1 << 30})
	f.storeContent(t, testsupport.EncodePNG(t, 4, 4))
	require.NoError(t, f.db.Exec("UPDATE logos SET created_at = ?", time.Now().Add(-logo.QuotaPeriod)).Error)

	_, err := f.StoreLogo(t.Context(), uploader, testsupport.EncodePNG(t, 4, 4))

	assert.NoError(t, err)
}

func TestConcurrentUploadsCannotExceedAQuota(t *testing.T) {
	f := newFixture(t, logo.Quotas{UploadsPerDevice: 3, UploadsPerAddress: 100, TotalBytes: 1 << 30})
	content := testsupport.EncodePNG(t, 4, 4)

	var uploads sync.WaitGroup
	for range 10 {
		uploads.Go(func() { _, _ = f.StoreLogo(t.Context(), uploader, content) })
	}
	uploads.Wait()

	assert.Len(t, f.bucket.ListKeys(t), 3)
}
