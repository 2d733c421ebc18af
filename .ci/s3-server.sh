# Sourced by .ci/run. Manages a temporary SeaweedFS S3 server on free loopback ports.

s3_directory=
s3_server_pid=

send_s3_request() {
  curl --silent --fail --output /dev/null --noproxy '*' --max-time 20 \
    --retry 90 --retry-delay 1 --retry-max-time 120 --retry-all-errors \
    --aws-sigv4 "aws:amz:$TEST_S3_REGION:s3" --user "$TEST_S3_ACCESS_KEY_ID:$TEST_S3_SECRET_ACCESS_KEY" "$@"
}

# Exports the TEST_S3_* variables that enable the S3 case of the storage contract suite.
start_s3_server() {
  local ports
  read -ra ports <<<"$(find_free_ports 8)"
  s3_directory=$(mktemp -d)
  export TEST_S3_ENDPOINT="http://127.0.0.1:${ports[0]}" TEST_S3_REGION=us-east-1 TEST_S3_BUCKET=berthbook-test
  export TEST_S3_ACCESS_KEY_ID=test-access-key TEST_S3_SECRET_ACCESS_KEY=test-secret-key

  cat >"$s3_directory/identities.json" <<JSON
{
  "identities": [{
    "name": "test",
    "credentials": [{ "accessKey": "$TEST_S3_ACCESS_KEY_ID", "secretKey": "$TEST_S3_SECRET_ACCESS_KEY" }],
    "actions": ["Admin"]
  }]
}
JSON
  weed server -dir="$s3_directory" -ip=127.0.0.1 -ip.bind=127.0.0.1 \
    -master.telemetry=false -master.volumeSizeLimitMB=64 -volume.max=32 \
    -s3 -s3.config="$s3_directory/identities.json" -s3.port.iceberg=0 \
    -s3.localSocket="$s3_directory/s3.sock" -filer.localSocket="$s3_directory/filer.sock" \
    -s3.port="${ports[0]}" -s3.port.grpc="${ports[1]}" \
    -master.port="${ports[2]}" -master.port.grpc="${ports[3]}" \
    -volume.port="${ports[4]}" -volume.port.grpc="${ports[5]}" \
    -filer.port="${ports[6]}" -filer.port.grpc="${ports[7]}" \
    >"$s3_directory/server.log" 2>&1 &
  s3_server_pid=$!

  # Creating the bucket is retried until the server is ready.
  if ! send_s3_request --request PUT "$TEST_S3_ENDPOINT/$TEST_S3_BUCKET"; then
    cat "$s3_directory/server.log" >&2
    return 1
  fi
}

remove_s3_server() {
  if [[ -z $s3_server_pid ]]; then return 0; fi
  # The data is temporary, so a graceful stop would only add delay.
  kill -KILL "$s3_server_pid" || true
  wait "$s3_server_pid" 2>/dev/null || true
  rm -rf "$s3_directory"
}
