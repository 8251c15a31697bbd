package logo_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wingcue/server/internal/logo"
	"wingcue/server/internal/testsupport"
)

func newFixtureWithLogo(t *testing.T) (fixture, string) {
	f := newFixture(t, largeQuotas)
	return f, f.storeContent(t, testsupport.EncodePNG(t, 4, 4))
}

func TestLogoIsKeptFor179Days(t *testing.T) {
	f, _ := newFixtureWithLogo(t)

	require.NoError(t, f.DeleteExpired(t.Context(), time.Now().AddDate(0, 0, 179)))

	assert.Len(t, f.bucket.ListKeys(t), 1)
}

func TestLogoIsDeletedAfter180Days(t *testing.T) {
	f, _ := newFixtureWithLogo(t)

	require.NoError(t, f.DeleteExpired(t.Context(), time.Now().AddDate(0, 0, 181)))

	assert.Empty(t, f.bucket.ListKeys(t))
	assert.Zero(t, testsupport.CountRows(t, f.db, "logos"))
}

func TestFetchRestartsTheRetentionPeriod(t *testing.T) {
	f, id := newFixtureWithLogo(t)
	require.NoError(t, f.db.Exec("UPDATE logos SET last_fetched_at = now() - interval '200 days'").Error)

	f.readLogo(t, id)
	require.NoError(t, f.DeleteExpired(t.Context(), time.Now()))

	assert.Len(t, f.bucket.ListKeys(t), 1)
}

func TestRowIsKeptUntilItsObjectIsDeleted(t *testing.T) {
	f, _ := newFixtureWithLogo(t)
	service := logo.NewService(f.db, testsupport.OpenUnreachableStore(t), largeQuotas)

	require.Error(t, service.DeleteExpired(t.Context(), time.Now().AddDate(0, 0, 181)))

	assert.Equal(t, 1, testsupport.CountRows(t, f.db, "logos"))
}

func TestUploaderIsErasedAfterTheQuotaPeriod(t *testing.T) {
	f, _ := newFixtureWithLogo(t)

	require.NoError(t, f.DeleteExpired(t.Context(), time.Now().Add(logo.QuotaPeriod+time.Minute)))

	var uploaders []string
	require.NoError(t, f.db.Raw("SELECT uploader_id || uploader_address FROM logos").Scan(&uploaders).Error)
	assert.Equal(t, []string{""}, uploaders)
}
