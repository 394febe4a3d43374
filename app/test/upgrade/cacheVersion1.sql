-- cache.sqlite as the first release wrote it, after a complete download. Never edit this file.
CREATE TABLE stops (
  id TEXT PRIMARY KEY,
  lat REAL NOT NULL,
  lon REAL NOT NULL,
  is_station INTEGER NOT NULL,
  name_length INTEGER NOT NULL,
  search_text TEXT NOT NULL,
  snapshot_version TEXT NOT NULL,
  stop_json TEXT NOT NULL
);
INSERT INTO stops VALUES ('nmbs:S8892007', 51.0359, 3.71068, 1, 17, 'Gent Sint Saint Sainte Sankt St Ste Pieters Gand Pierre', 'snapshot-1', '{"id":"nmbs:S8892007","operatorId":"nmbs","operatorIds":["nmbs","delijn"],"localName":"Gent-Sint-Pieters","nameNl":null,"nameFr":null,"nameEn":null,"aliases":[{"language":"fr","name":"Gand-Saint-Pierre"}],"municipality":"Gent","lat":51.0359,"lon":3.71068,"parentStationId":null,"modes":["rail","tram"],"wheelchairBoarding":null,"platformCode":null,"nextStopName":null,"nextStopNameNl":null,"nextStopNameFr":null}');
INSERT INTO stops VALUES ('nmbs:S8893120', 51.05637, 3.74059, 1, 13, 'Gent Dampoort Gand', 'snapshot-1', '{"id":"nmbs:S8893120","operatorId":"nmbs","operatorIds":["nmbs","delijn"],"localName":"Gent-Dampoort","nameNl":null,"nameFr":null,"nameEn":null,"aliases":[{"language":"fr","name":"Gand-Dampoort"}],"municipality":"Gent","lat":51.05637,"lon":3.74059,"parentStationId":null,"modes":["rail"],"wheelchairBoarding":null,"platformCode":null,"nextStopName":null,"nextStopNameNl":null,"nextStopNameFr":null}');
CREATE INDEX stops_by_position ON stops (lat, lon);
CREATE INDEX stops_by_search_rank ON stops (is_station DESC, name_length, search_text);
CREATE TABLE stop_portions (id TEXT PRIMARY KEY, snapshot_version TEXT NOT NULL, etag TEXT);
INSERT INTO stop_portions VALUES ('stations', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('4,50.84,4.36,51', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('4.36,50.84,4.8,51', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('4,50.6,4.36,50.84', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('4.36,50.6,4.8,50.84', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('4,51,4.36,51.2', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('4.36,51,4.8,51.2', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('3.6,50.84,4,51', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('3.6,50.6,4,50.84', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('4,50.4,4.36,50.6', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('4.36,50.4,4.8,50.6', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('3.6,51,4,51.2', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('4.8,50.84,5.2,51', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('4.8,50.6,5.2,50.84', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('4.8,51,5.2,51.2', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('3.6,50.4,4,50.6', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('4,51.2,4.36,52.6', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('4.36,51.2,4.8,52.6', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('4.8,50.4,5.2,50.6', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('3.6,51.2,4,52.6', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('4,50.2,4.36,50.4', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('4.36,50.2,4.8,50.4', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('4.8,51.2,5.2,52.6', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('3.2,50.84,3.6,51', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('3.2,50.6,3.6,50.84', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('3.6,50.2,4,50.4', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('3.2,51,3.6,51.2', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('4.8,50.2,5.2,50.4', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('5.2,50.84,5.6,51', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('5.2,50.6,5.6,50.84', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('3.2,50.4,3.6,50.6', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('5.2,51,5.6,51.2', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('5.2,50.4,5.6,50.6', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('3.2,51.2,3.6,52.6', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('5.2,51.2,5.6,52.6', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('4,50,4.36,50.2', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('4.36,50,4.8,50.2', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('3.2,50.2,3.6,50.4', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('3.6,50,4,50.2', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('5.2,50.2,5.6,50.4', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('4.8,50,5.2,50.2', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('2.8,50.84,3.2,51', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('2.8,50.6,3.2,50.84', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('2.8,51,3.2,51.2', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('2.8,50.4,3.2,50.6', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('5.6,50.84,6,51', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('5.6,50.6,6,50.84', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('5.6,51,6,51.2', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('3.2,50,3.6,50.2', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('2.8,51.2,3.2,52.6', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('5.6,50.4,6,50.6', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('5.2,50,5.6,50.2', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('4,48.8,4.36,50', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('4.36,48.8,4.8,50', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('2.8,50.2,3.2,50.4', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('5.6,51.2,6,52.6', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('3.6,48.8,4,50', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('4.8,48.8,5.2,50', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('5.6,50.2,6,50.4', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('3.2,48.8,3.6,50', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('2.8,50,3.2,50.2', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('2,50.84,2.8,51', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('2,50.6,2.8,50.84', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('2,51,2.8,51.2', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('5.2,48.8,5.6,50', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('2,50.4,2.8,50.6', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('5.6,50,6,50.2', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('2,51.2,2.8,52.6', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('6,50.84,7.2,51', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('6,50.6,7.2,50.84', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('6,51,7.2,51.2', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('6,50.4,7.2,50.6', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('2,50.2,2.8,50.4', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('6,51.2,7.2,52.6', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('2.8,48.8,3.2,50', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('6,50.2,7.2,50.4', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('5.6,48.8,6,50', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('2,50,2.8,50.2', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('6,50,7.2,50.2', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('2,48.8,2.8,50', 'snapshot-1', null);
INSERT INTO stop_portions VALUES ('6,48.8,7.2,50', 'snapshot-1', null);
CREATE TABLE responses (cache_key TEXT PRIMARY KEY, body_json TEXT NOT NULL);
INSERT INTO responses VALUES ('operators', '{"serverTime":"2026-03-24T10:01:00+01:00","operators":[{"id":"nmbs","displayName":"NMBS/SNCB","licence":"CC BY 4.0","licenceUrl":"https://creativecommons.org/licenses/by/4.0/","attribution":"Source: NMBS/SNCB – Open Data – 2026-03-24. Contains data originally published by NMBS/SNCB, modified by Belgian Public Transport.","hasLivePositions":false,"feeds":[{"operatorId":"nmbs","kind":"tripUpdates","status":"up","ageSec":0}]},{"id":"stib","displayName":"STIB/MIVB","licence":"CC BY 4.0","licenceUrl":"https://creativecommons.org/licenses/by/4.0/","attribution":"Source: STIB/MIVB – Open Data – 2026-03-24. Contains data originally published by STIB/MIVB, modified by Belgian Public Transport.","hasLivePositions":false,"feeds":[{"operatorId":"stib","kind":"tripUpdates","status":"up","ageSec":0}]},{"id":"delijn","displayName":"De Lijn","licence":"CC BY 4.0","licenceUrl":"https://creativecommons.org/licenses/by/4.0/","attribution":"Source: De Lijn – Open Data – 2026-03-24. Contains data originally published by De Lijn, modified by Belgian Public Transport.","hasLivePositions":false,"feeds":[{"operatorId":"delijn","kind":"tripUpdates","status":"up","ageSec":0}]},{"id":"tec","displayName":"TEC","licence":"CC BY 4.0","licenceUrl":"https://creativecommons.org/licenses/by/4.0/","attribution":"Source: TEC – Open Data – 2026-03-24. Contains data originally published by TEC, modified by Belgian Public Transport.","hasLivePositions":false,"feeds":[{"operatorId":"tec","kind":"tripUpdates","status":"up","ageSec":0}]}],"attributions":[{"id":"portal","text":"Belgian Mobility Company","licence":"CC BY 4.0","url":"https://data.belgianmobility.io"},{"id":"basemap","text":"© OpenMapTiles © OpenStreetMap contributors","licence":"ODbL","url":"https://www.openstreetmap.org/copyright"},{"id":"streets","text":"© OpenStreetMap contributors","licence":"ODbL","url":"https://www.openstreetmap.org/copyright"},{"id":"addresses","text":"FPS BOSA, BeST Address","licence":"CC BY 4.0","url":"https://opendata.bosa.be"},{"id":"stations","text":"iRail stations","licence":"CC0","url":"https://github.com/iRail/stations"}],"snapshotVersion":"snapshot-1","importedAt":"2026-03-24T05:12:00+01:00","firstServiceDate":"2026-03-24","lastServiceDate":"2026-04-12"}');
INSERT INTO responses VALUES ('stop nmbs:S8892007', '{"stop":{"id":"nmbs:S8892007","operatorId":"nmbs","operatorIds":["nmbs","delijn"],"localName":"Gent-Sint-Pieters","nameNl":null,"nameFr":null,"nameEn":null,"aliases":[{"language":"fr","name":"Gand-Saint-Pierre"}],"municipality":"Gent","lat":51.0359,"lon":3.71068,"parentStationId":null,"modes":["rail","tram"],"wheelchairBoarding":null,"platformCode":null,"nextStopName":null,"nextStopNameNl":null,"nextStopNameFr":null},"members":[],"routes":[{"id":"nmbs:IC","operatorId":"nmbs","shortName":"IC","longName":"Oostende - Eupen","mode":"rail","color":"#016AB3","textColor":"#FFFFFF"}]}');
INSERT INTO responses VALUES ('departures nmbs:S8892007', '{"serverTime":"2026-03-24T10:01:00+01:00","unavailableOperatorIds":[],"departures":[{"tripId":"nmbs:IC-539","serviceDate":"2026-03-24","stopId":"nmbs:S8892007","stopSequence":2,"routeId":"nmbs:IC","tripShortName":"539","headsign":"Oostende","headsignNl":null,"headsignFr":null,"scheduledTime":"2026-03-24T10:20:00+01:00","delaySec":null,"assumedDelaySec":null,"status":"scheduled","platformCode":"4","scheduledPlatformCode":"4"}],"nextDeparture":null,"alerts":[],"routes":[{"id":"nmbs:IC","operatorId":"nmbs","shortName":"IC","longName":"Oostende - Eupen","mode":"rail","color":"#016AB3","textColor":"#FFFFFF"}],"stops":[{"id":"nmbs:S8892007","operatorId":"nmbs","operatorIds":["nmbs","delijn"],"localName":"Gent-Sint-Pieters","nameNl":null,"nameFr":null,"nameEn":null,"aliases":[{"language":"fr","name":"Gand-Saint-Pierre"}],"municipality":"Gent","lat":51.0359,"lon":3.71068,"parentStationId":null,"modes":["rail","tram"],"wheelchairBoarding":null,"platformCode":null,"nextStopName":null,"nextStopNameNl":null,"nextStopNameFr":null},{"id":"nmbs:S8893120","operatorId":"nmbs","operatorIds":["nmbs","delijn"],"localName":"Gent-Dampoort","nameNl":null,"nameFr":null,"nameEn":null,"aliases":[{"language":"fr","name":"Gand-Dampoort"}],"municipality":"Gent","lat":51.05637,"lon":3.74059,"parentStationId":null,"modes":["rail"],"wheelchairBoarding":null,"platformCode":null,"nextStopName":null,"nextStopNameNl":null,"nextStopNameFr":null},{"id":"nmbs:C_4","operatorId":"nmbs","operatorIds":["nmbs"],"localName":"C","nameNl":null,"nameFr":null,"nameEn":null,"aliases":[],"municipality":null,"lat":50.85,"lon":4.3504,"parentStationId":"nmbs:C","modes":[],"wheelchairBoarding":null,"platformCode":"4","nextStopName":null,"nextStopNameNl":null,"nextStopNameFr":null},{"id":"nmbs:D_4","operatorId":"nmbs","operatorIds":["nmbs"],"localName":"D","nameNl":null,"nameFr":null,"nameEn":null,"aliases":[],"municipality":null,"lat":50.85,"lon":4.3504,"parentStationId":"nmbs:D","modes":[],"wheelchairBoarding":null,"platformCode":"4","nextStopName":null,"nextStopNameNl":null,"nextStopNameFr":null},{"id":"nmbs:A_4","operatorId":"nmbs","operatorIds":["nmbs"],"localName":"A","nameNl":null,"nameFr":null,"nameEn":null,"aliases":[],"municipality":null,"lat":50.85,"lon":4.3504,"parentStationId":"nmbs:A","modes":[],"wheelchairBoarding":null,"platformCode":"4","nextStopName":"B","nextStopNameNl":null,"nextStopNameFr":null},{"id":"nmbs:B_4","operatorId":"nmbs","operatorIds":["nmbs"],"localName":"B","nameNl":null,"nameFr":null,"nameEn":null,"aliases":[],"municipality":null,"lat":50.85,"lon":4.3504,"parentStationId":"nmbs:B","modes":[],"wheelchairBoarding":null,"platformCode":"4","nextStopName":"C","nextStopNameNl":null,"nextStopNameFr":null}]}');
PRAGMA user_version = 1;
