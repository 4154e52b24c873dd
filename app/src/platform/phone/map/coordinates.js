export const toCoordinate = (point) => ({ latitude: point.lat, longitude: point.lng });

export const toPoint = (coordinate) => ({ lat: coordinate.latitude, lng: coordinate.longitude });
