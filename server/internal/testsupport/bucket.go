package testsupport

import (
	"context"
	"os"
	"testing"

	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/stretchr/testify/require"

	"wingcue/server/dev/standin"
	"wingcue/server/internal/config"
	"wingcue/server/internal/objectstore"
)

// Bucket is an empty bucket for one test.
type Bucket struct {
	*objectstore.Store
	Settings config.S3
	client   *s3.Client
}

// CreateBucket uses the server at TEST_S3_ENDPOINT, or else a stand-in.
func CreateBucket(t *testing.T) Bucket {
	settings := config.S3{
		Endpoint:        os.Getenv("TEST_S3_ENDPOINT"),
		Region:          "us-east-1",
		AccessKeyID:     os.Getenv("TEST_S3_ACCESS_KEY_ID"),
		SecretAccessKey: os.Getenv("TEST_S3_SECRET_ACCESS_KEY"),
	}
	if settings.Endpoint == "" {
		server, err := standin.StartS3()
		require.NoError(t, err)
		t.Cleanup(server.Close)
		settings = server.Settings
	}
	settings.Bucket = GenerateName()
	bucket := Bucket{Store: objectstore.New(settings), Settings: settings, client: objectstore.NewClient(settings)}

	_, err := bucket.client.CreateBucket(t.Context(), &s3.CreateBucketInput{Bucket: &settings.Bucket})
	require.NoError(t, err)
	t.Cleanup(func() {
		bucket.DeleteAllObjects(t)
		_, err := bucket.client.DeleteBucket(context.Background(), &s3.DeleteBucketInput{Bucket: &settings.Bucket})
		require.NoError(t, err)
	})
	return bucket
}

// OpenUnreachableStore returns a Store whose every request fails.
func OpenUnreachableStore(t *testing.T) *objectstore.Store {
	return objectstore.New(config.S3{
		Endpoint: "http://" + GetUnreachableAddress(t), Region: "us-east-1", Bucket: "unused",
		AccessKeyID: "unused", SecretAccessKey: "unused",
	})
}

// ListKeys returns the key of each object.
func (b Bucket) ListKeys(t *testing.T) []string {
	output, err := b.client.ListObjectsV2(context.Background(), &s3.ListObjectsV2Input{Bucket: &b.Settings.Bucket})
	require.NoError(t, err)
	var keys []string
	for _, object := range output.Contents {
		keys = append(keys, *object.Key)
	}
	return keys
}

// DeleteAllObjects empties the bucket.
func (b Bucket) DeleteAllObjects(t *testing.T) {
	for _, key := range b.ListKeys(t) {
		require.NoError(t, b.DeleteObject(context.Background(), key))
	}
}
