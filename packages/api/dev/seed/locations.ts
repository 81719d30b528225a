export const DEMO_LOCATIONS = {
    riverside: { name: 'Riverside Park, Field 2', address: '400 Riverside Dr, Springfield, IL', lat: 39.8403, lng: -89.6151 },
    lincoln: { name: 'Lincoln Park, Diamond 1', address: '1601 N 5th St, Springfield, IL', lat: 39.8252, lng: -89.6496 },
    complex: { name: 'Chatham Sports Complex', address: '760 S Main St, Chatham, IL', lat: 39.6684, lng: -89.7021 },
};
