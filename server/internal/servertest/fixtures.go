package servertest

import (
	"maps"

	"github.com/google/uuid"
)

// ParentID is a valid value for any reference field.
const ParentID = "7d444840-9dc0-41d2-b1e2-5ffdce74fad2"

// NewRecord returns a live record with a new ID. Numbers are float64, as in a decoded response.
func NewRecord(recordType string, data Object) Object {
	return Object{"type": recordType, "id": uuid.NewString(), "updatedAt": 1000.0, "deviceId": "device-a", "deleted": false, "data": data}
}

// NewVariable returns a variable record.
func NewVariable(value string) Object {
	return NewRecord("variable", Object{"envGroupId": ParentID, "key": "API_URL", "value": value})
}

// NewProject returns a project record that references logo.
func NewProject(logo []byte) Object {
	return NewRecord("project", Object{
		"name": "Shop", "description": "", "category": "", "tags": []any{"saas"}, "createdAt": 1000.0,
		"links":   []any{Object{"label": "Site", "url": "https://example.com"}},
		"logoUri": "logos/" + HashContent(logo) + ".png",
	})
}

// NewTombstone returns a later, deleted version of record.
func NewTombstone(record Object) Object {
	tombstone := MergeFields(record, Object{"deleted": true, "updatedAt": record["updatedAt"].(float64) + 1})
	delete(tombstone, "data")
	return tombstone
}

// MergeFields returns a copy of object with fields replaced.
func MergeFields(object, fields Object) Object {
	merged := maps.Clone(object)
	maps.Copy(merged, fields)
	return merged
}

// NewPNG returns the PNG signature followed by suffix.
func NewPNG(suffix string) []byte {
	return []byte("\x89PNG\r\n\x1a\n" + suffix)
}
