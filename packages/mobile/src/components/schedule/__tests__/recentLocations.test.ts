import { listRecentLocations } from '../recentLocations';

const EVENTS = ['Riverside Park', 'Lincoln School', null, 'Riverside Park'].map((name) => ({ location: name && { name } }));

function listNames(text, places = []) {
    return listRecentLocations(EVENTS, text, places).map(({ name }) => name);
}

test('lists each location once, latest first', () => {
    expect(listNames('')).toEqual(['Riverside Park', 'Lincoln School']);
});

test('matches the search text case-insensitively', () => {
    expect(listNames('LINC')).toEqual(['Lincoln School']);
});

test('excludes a saved location', () => {
    expect(listNames('', [{ kind: 'saved', location: { name: 'Riverside Park' } }])).toEqual(['Lincoln School']);
});
