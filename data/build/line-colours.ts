/** From TfL's Colour Standard, issue 10. The source's own colours are those of an earlier issue. */
export const LINE_COLOURS: Readonly<Record<string, string>> = {
  bakerloo: '#B26300',
  central: '#DC241F',
  circle: '#FFC80A',
  district: '#007D32',
  'hammersmith-city': '#F589A6',
  jubilee: '#838D93',
  metropolitan: '#9B0058',
  northern: '#000000',
  piccadilly: '#0019A8',
  victoria: '#039BE5',
  'waterloo-city': '#76D0BD',
};
